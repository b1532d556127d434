import { create } from 'zustand';

const useConnection = create(() => ({ isOnline: true }));

export const useOnline = (): boolean => useConnection((state) => state.isOnline);

export const setOnline = (isOnline: boolean): void => useConnection.setState({ isOnline });
