import { DataTypes, type Sequelize } from 'sequelize';
import type { Schemas } from '../../api.types';
import type { InferredModel } from './model.types';

export interface PushRegistration extends InferredModel<PushRegistration> {
  deviceId: string;
  token: string;
  environment: Schemas['PushRegistration']['environment'];
  mutedKinds: Schemas['ItemKind'][];
  fallbackBody: string;
}

export function definePushRegistration(sequelize: Sequelize) {
  return sequelize.define<PushRegistration>('PushRegistration', {
    deviceId: { type: DataTypes.UUID, primaryKey: true },
    token: { type: DataTypes.STRING(512), allowNull: false },
    environment: { type: DataTypes.STRING(16), allowNull: false },
    mutedKinds: { type: DataTypes.JSON, allowNull: false },
    fallbackBody: { type: DataTypes.STRING(120), allowNull: false },
  });
}
