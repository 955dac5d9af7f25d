import { defineConfig } from '@playwright/test';
import flowsConfig from '../../playwright.config';

export default defineConfig(flowsConfig, { testDir: '.', timeout: 300_000, workers: 1 });
