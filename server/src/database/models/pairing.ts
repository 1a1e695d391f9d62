import { type CreationOptional, DataTypes, type Sequelize } from 'sequelize';
import type { InferredModel } from './model.types';

export interface Pairing extends InferredModel<Pairing> {
  /** The SHA-256 of `helperToken`. */
  id: string;
  deviceId: string;
  computerName: string;
  /** The time of the host helper's first probe. */
  confirmedAt: Date | null;
  createdAt: CreationOptional<Date>;
}

export function definePairing(sequelize: Sequelize) {
  return sequelize.define<Pairing>('Pairing', {
    id: { type: DataTypes.STRING(64), primaryKey: true },
    deviceId: { type: DataTypes.UUID, allowNull: false },
    computerName: { type: DataTypes.STRING(100), allowNull: false },
    confirmedAt: DataTypes.DATE,
    createdAt: { type: DataTypes.DATE, allowNull: false, defaultValue: DataTypes.NOW },
  });
}
