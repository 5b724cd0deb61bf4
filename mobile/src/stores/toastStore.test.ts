import { createToastStore } from './toastStore';

test('hides a confirmation when a sheet opens', () => {
  const store = createToastStore();
  store.getState().showToast({ message: 'Trip saved' });

  store.getState().registerSheet();

  expect(store.getState().toast).toBeNull();
});

test('keeps an error when a sheet opens', () => {
  const store = createToastStore();
  const errorToast = { message: "That didn't work.", isError: true };
  store.getState().showToast(errorToast);

  store.getState().registerSheet();

  expect(store.getState().toast).toBe(errorToast);
});
