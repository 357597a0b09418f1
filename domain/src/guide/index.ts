export * from './clientLicences';
export * from './guideLog';
export * from './status';
