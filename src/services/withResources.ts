interface Resource {
  close(): void;
}

type AddResource = <Added extends Resource>(resource: Added) => Added;

/** Runs `work`, and then closes every resource that it added, also when it or a `close` fails. */
export async function withResources<Result>(
  work: (addResource: AddResource) => Promise<Result>,
): Promise<Result> {
  const resources: Resource[] = [];
  try {
    return await work((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    closeResources(resources);
  }
}

function closeResources([first, ...others]: Resource[]): void {
  if (first) {
    try {
      closeResources(others);
    } finally {
      first.close();
    }
  }
}
