// Jest lays nothing out, so the package's own set-up gives lists a 900 dp window and 100 dp rows.
import '@shopify/flash-list/jestSetup';
