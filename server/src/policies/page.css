:root {
  --background: #ffffff;
  --chip: #edf4f2;
  --separator: #dfe7e4;
  --foreground: #101a18;
  --muted: #4f5f5b;
  --brand: #0a6352;
  --brand-container: #d3ebe4;
  --door: #6fddbe;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1513;
    --chip: #172623;
    --separator: #243632;
    --foreground: #f4faf8;
    --muted: #a3b8b2;
    --brand: #6fddbe;
    --brand-container: #14392f;
    --door: #0a6352;
  }
}

body {
  max-width: 600px;
  margin: 0 auto;
  padding: 24px 24px 48px;
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: break-word;
}

a {
  color: var(--brand);
  font-weight: 600;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0 0 20px;
  font-size: 1.25rem;
  font-weight: 700;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

nav a {
  padding: 11px 16px;
  border-radius: 22px;
  background: var(--chip);
  color: var(--foreground);
  font-size: 0.9375rem;
  text-decoration: none;
}

nav a[aria-current='page'] {
  background: var(--brand);
  color: var(--background);
}

h1 {
  margin: 32px 0 16px;
  font-size: 1.875rem;
  letter-spacing: -0.02em;
  line-height: 1.15;
  hyphens: auto;
}

h1 + p {
  padding: 16px;
  border-radius: 14px;
  background: var(--brand-container);
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
  line-height: 1.25;
}

p,
dl {
  margin: 0 0 12px;
}

dt {
  padding-top: 12px;
  font-weight: 600;
}

dd {
  margin: 0;
  padding-bottom: 12px;
  border-bottom: 1px solid var(--separator);
  color: var(--muted);
}

button {
  width: 100%;
  min-height: 52px;
  margin-top: 12px;
  border: 0;
  border-radius: 26px;
  background: var(--brand);
  color: var(--background);
  font: inherit;
  font-weight: 600;
}

footer {
  margin-top: 40px;
  color: var(--muted);
  font-size: 0.875rem;
}
