interface SystemAlertProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onAnswer: (isConfirmed: boolean) => void;
}

export function SystemAlert({
  title,
  message,
  cancelLabel,
  confirmLabel,
  onAnswer,
}: SystemAlertProps) {
  return (
    <div className="os-scrim">
      <div className="os-alert" role="alertdialog" aria-label={title}>
        <strong>{title}</strong>
        <small>{message}</small>
        <div className="os-buttons">
          <button onClick={() => onAnswer(false)}>{cancelLabel}</button>
          <button data-type="approve" onClick={() => onAnswer(true)}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </div>
  );
}
