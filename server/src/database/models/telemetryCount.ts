import { DataTypes, type Sequelize } from 'sequelize';
import type { InferredModel } from './model.types';

export interface TelemetryCount extends InferredModel<TelemetryCount> {
  day: string;
  /** The hash of `name`, `errorClass` and `stack`. */
  fingerprint: string;
  name: string;
  errorClass: string | null;
  stack: string | null;
  eventCount: number;
}

export function defineTelemetryCount(sequelize: Sequelize) {
  return sequelize.define<TelemetryCount>('TelemetryCount', {
    day: { type: DataTypes.DATEONLY, primaryKey: true },
    fingerprint: { type: DataTypes.STRING(64), primaryKey: true },
    name: { type: DataTypes.STRING(64), allowNull: false },
    errorClass: DataTypes.STRING(64),
    stack: DataTypes.TEXT,
    eventCount: { type: DataTypes.INTEGER, allowNull: false },
  });
}
