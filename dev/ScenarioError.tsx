export function ScenarioError({ error }: { error: Error }) {
  return <pre style={{ margin: 20, whiteSpace: 'pre-wrap' }}>The preview could not start. {error.message}</pre>;
}
