import { createContext, useContext } from 'react';

export const ShowToastContext = createContext(null);
export const ToastHeightContext = createContext(0);

/** Returns `showToast({ text, action, onLapse })`. `onLapse` runs if the action is not taken. */
export const useToast = () => useContext(ShowToastContext);

/** 0 while no toast shows. */
export const useToastHeight = () => useContext(ToastHeightContext);
