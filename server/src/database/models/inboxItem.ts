import { type CreationOptional, DataTypes, type Sequelize } from 'sequelize';
import type { Schemas } from '../../api.types';
import type { InferredModel } from './model.types';

export interface InboxItem extends InferredModel<InboxItem> {
  deviceId: string;
  id: string;
  pairingId: string;
  kind: Schemas['ItemKind'];
  /** The position of the item's latest change in its device's change feed. */
  cursor: number;
  createdAt: CreationOptional<Date>;
  expiresAt: Date;
  /** Null once the item's ciphertext has been erased. */
  eventEnvelope: string | null;
  decisionEnvelope: string | null;
  outcomeEnvelope: string | null;
}

export function defineInboxItem(sequelize: Sequelize) {
  return sequelize.define<InboxItem>('InboxItem', {
    deviceId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.STRING(64), primaryKey: true },
    pairingId: { type: DataTypes.STRING(64), allowNull: false },
    kind: { type: DataTypes.STRING(16), allowNull: false },
    cursor: { type: DataTypes.BIGINT, allowNull: false },
    createdAt: { type: DataTypes.DATE, allowNull: false, defaultValue: DataTypes.NOW },
    expiresAt: { type: DataTypes.DATE, allowNull: false },
    eventEnvelope: DataTypes.TEXT,
    decisionEnvelope: DataTypes.TEXT,
    outcomeEnvelope: DataTypes.TEXT,
  });
}

export const ERASED_ENVELOPES = {
  eventEnvelope: null,
  decisionEnvelope: null,
  outcomeEnvelope: null,
};

export function getItemStatus(item: InboxItem): Schemas['InboxItem']['status'] {
  if (!item.eventEnvelope || item.expiresAt <= new Date()) {
    return 'expired';
  }
  if (item.outcomeEnvelope) {
    return 'resolved';
  }
  return item.decisionEnvelope ? 'decided' : 'pending';
}
