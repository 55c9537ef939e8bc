"""Route parameters that come from the application's state."""

from typing import Annotated

from fastapi import Depends, Request

from ninefold.config import Config


async def get_config(request: Request) -> Config:
    config: Config = request.app.state.config
    return config


AppConfig = Annotated[Config, Depends(get_config)]
