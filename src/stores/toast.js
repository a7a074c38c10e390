import { create } from "zustand";

export const useToastStore = create(() => ({
  message: "",
  isVisible: false,
  toastCount: 0,
}));

export function showToast(message) {
  useToastStore.setState(({ toastCount }) => ({
    message,
    isVisible: true,
    toastCount: toastCount + 1,
  }));
}

export function hideToast() {
  useToastStore.setState({ isVisible: false });
}
