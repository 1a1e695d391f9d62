/** A viewfinder that fills its parent, and asks for the camera permission when it mounts. */
export interface QrCameraProps {
  /** Fires repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** The permission was refused, or the camera did not start. */
  onUnavailable: () => void;
}
