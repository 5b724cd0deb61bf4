export * from './BottomSheet';
export * from './SheetHeader';
