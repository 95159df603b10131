@rem npm scripts start servers with `exec`, so that signals reach them. Windows has no such command.
@%*
