import { type CreationOptional, DataTypes, type Sequelize } from 'sequelize';
import type { InferredModel } from './model.types';

export interface Device extends InferredModel<Device> {
  id: CreationOptional<string>;
  tokenHash: string;
  /** The UTC day of the last authenticated request; null if there was none. */
  lastSeenOn: string | null;
  createdAt: CreationOptional<Date>;
}

export function defineDevice(sequelize: Sequelize) {
  return sequelize.define<Device>('Device', {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    tokenHash: { type: DataTypes.STRING(64), allowNull: false },
    lastSeenOn: DataTypes.DATEONLY,
    createdAt: { type: DataTypes.DATE, allowNull: false, defaultValue: DataTypes.NOW },
  });
}
