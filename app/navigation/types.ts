import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StackRoutes } from '@/constants/routes';

export type RouteProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;
