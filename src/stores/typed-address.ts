import { create } from 'zustand';

/** What sign-in hands to "Forgot your password?". As a route's parameter it would stay in a shared browser's history. */
export const useTypedAddress = create<string>(() => '');
