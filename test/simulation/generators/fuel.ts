import { restrictToSupervisors, toTarget, type Generators } from './context';

function createApprovalGenerator(entity: 'fuelFill' | 'powerReading') {
  return restrictToSupervisors(context =>
    toTarget(
      context.pickRecord(entity, record => record.userId !== context.user.id),
    ),
  );
}

function createRejectionGenerator(entity: 'fuelFill' | 'powerReading') {
  return restrictToSupervisors(context => {
    const target = createApprovalGenerator(entity)(context);
    return target && { ...target, reason: context.createText() };
  });
}

export const fuelGenerators: Generators<'fuelFill' | 'powerReading'> = {
  'fuelFill.create'(context) {
    const { random } = context;
    const site = context.pickRecord('site', item => item.tankCapacityL > 0);
    const id = random.createId();
    return (
      site && {
        id,
        siteId: site.id,
        litres: random.getInteger(200, 600),
        levelBeforePct: 20,
        levelAfterPct: 60,
        hourMeter: random.getInteger(100, 200),
        receiptPhotoId: context.planPhoto('fuel', id),
      }
    );
  },

  'powerReading.create'(context) {
    const site = context.pickRecord('site');
    return (
      site && {
        id: context.random.createId(),
        siteId: site.id,
        assetId: context.pickOptionalAssetId(site.id),
        gridKwh: context.random.getInteger(0, 100_000),
      }
    );
  },

  'fuelFill.approve': createApprovalGenerator('fuelFill'),
  'fuelFill.reject': createRejectionGenerator('fuelFill'),
  'powerReading.approve': createApprovalGenerator('powerReading'),
  'powerReading.reject': createRejectionGenerator('powerReading'),
};
