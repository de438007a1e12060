import { normalizeTenantHost } from './tenantHost';

test.each([
  'erp.example.com',
  ' ERP.Example.com ',
  'erp. example. com',
  'HTTPS://erp.example.com/',
  'https://erp.example.com:443/odoo/inventory?debug=1',
])('"%s" is the host erp.example.com', address => {
  expect(normalizeTenantHost(address)).toBe('erp.example.com');
});

test('keeps a port other than 443', () => {
  expect(normalizeTenantHost('localhost:9443/')).toBe('localhost:9443');
});

test.each(['http://erp.example.com', ' HTTP://erp', 'ftp://erp'])(
  'refuses "%s"',
  address => {
    expect(normalizeTenantHost(address)).toBeNull();
  },
);
