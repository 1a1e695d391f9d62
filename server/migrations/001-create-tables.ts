import { DataTypes, Op, type QueryInterface } from 'sequelize';
import type { MigrationParams } from 'umzug';

const DEVICE_REFERENCE = {
  type: DataTypes.UUID,
  allowNull: false,
  references: { model: 'devices', key: 'id' },
  onDelete: 'CASCADE',
};

export const name = '001-create-tables';

export async function up({ context: queryInterface }: MigrationParams<QueryInterface>) {
  await queryInterface.createTable('devices', {
    id: { type: DataTypes.UUID, allowNull: false, primaryKey: true },
    token_hash: { type: DataTypes.STRING(64), allowNull: false, unique: true },
    last_seen_on: { type: DataTypes.DATEONLY },
    created_at: { type: DataTypes.DATE, allowNull: false },
  });

  await queryInterface.createTable('push_registrations', {
    device_id: { ...DEVICE_REFERENCE, primaryKey: true },
    token: { type: DataTypes.STRING(512), allowNull: false },
    environment: { type: DataTypes.STRING(16), allowNull: false },
    muted_kinds: { type: DataTypes.JSON, allowNull: false },
    fallback_body: { type: DataTypes.STRING(120), allowNull: false },
  });

  await queryInterface.createTable('pairings', {
    id: { type: DataTypes.STRING(64), allowNull: false, primaryKey: true },
    device_id: { ...DEVICE_REFERENCE },
    computer_name: { type: DataTypes.STRING(100), allowNull: false },
    confirmed_at: { type: DataTypes.DATE },
    created_at: { type: DataTypes.DATE, allowNull: false },
  });
  await queryInterface.addIndex('pairings', ['device_id']);

  await queryInterface.createTable('claims', {
    id: { type: DataTypes.STRING(64), allowNull: false, primaryKey: true },
    device_id: { ...DEVICE_REFERENCE },
    payload: { type: DataTypes.TEXT, allowNull: false },
    expires_at: { type: DataTypes.DATE, allowNull: false },
  });

  await queryInterface.createTable('inbox_items', {
    device_id: { ...DEVICE_REFERENCE, primaryKey: true },
    id: { type: DataTypes.STRING(64), allowNull: false, primaryKey: true },
    // Not a foreign key: an item outlives its pairing so that the phone learns that it expired.
    pairing_id: { type: DataTypes.STRING(64), allowNull: false },
    kind: { type: DataTypes.STRING(16), allowNull: false },
    cursor: { type: DataTypes.BIGINT, allowNull: false },
    created_at: { type: DataTypes.DATE, allowNull: false },
    expires_at: { type: DataTypes.DATE, allowNull: false },
    event_envelope: { type: DataTypes.TEXT },
    decision_envelope: { type: DataTypes.TEXT },
    outcome_envelope: { type: DataTypes.TEXT },
  });
  await queryInterface.addIndex('inbox_items', ['device_id', 'cursor']);
  await queryInterface.addIndex('inbox_items', ['expires_at']);
  await queryInterface.addIndex('inbox_items', ['expires_at'], {
    name: 'inbox_items_unerased_expires_at',
    where: { event_envelope: { [Op.not]: null } },
  });

  await queryInterface.createTable('telemetry_counts', {
    day: { type: DataTypes.DATEONLY, allowNull: false, primaryKey: true },
    fingerprint: { type: DataTypes.STRING(64), allowNull: false, primaryKey: true },
    name: { type: DataTypes.STRING(64), allowNull: false },
    error_class: { type: DataTypes.STRING(64) },
    stack: { type: DataTypes.TEXT },
    event_count: { type: DataTypes.INTEGER, allowNull: false },
  });
}

export async function down({ context: queryInterface }: MigrationParams<QueryInterface>) {
  await queryInterface.dropTable('telemetry_counts');
  await queryInterface.dropTable('inbox_items');
  await queryInterface.dropTable('claims');
  await queryInterface.dropTable('pairings');
  await queryInterface.dropTable('push_registrations');
  await queryInterface.dropTable('devices');
}
