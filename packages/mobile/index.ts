import { registerRootComponent } from 'expo';
import './src/theme/tailwind.css';
import { LibraryManagerApp } from './src/app';

registerRootComponent(LibraryManagerApp);
