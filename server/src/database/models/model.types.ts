import type { InferAttributes, InferCreationAttributes, Model } from 'sequelize';

export type InferredModel<Instance extends Model> = Model<
  InferAttributes<Instance>,
  InferCreationAttributes<Instance>
>;
