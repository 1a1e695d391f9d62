import { DataTypes, type Sequelize } from 'sequelize';
import type { InferredModel } from './model.types';

export interface Claim extends InferredModel<Claim> {
  id: string;
  deviceId: string;
  payload: string;
  expiresAt: Date;
}

export function defineClaim(sequelize: Sequelize) {
  return sequelize.define<Claim>('Claim', {
    id: { type: DataTypes.STRING(64), primaryKey: true },
    deviceId: { type: DataTypes.UUID, allowNull: false },
    payload: { type: DataTypes.TEXT, allowNull: false },
    expiresAt: { type: DataTypes.DATE, allowNull: false },
  });
}
