openapi: 3.0.3
info:
  title: Altiro API
  version: 1.0.0
paths:
  /assistant/ask:
    post:
      operationId: assistantAskCreate
      description: A view that ignores the Authorization header.
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/code:
    post:
      operationId: authCodeCreate
      description: A view that ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/logout:
    post:
      operationId: authLogoutCreate
      description: Admits guests. A token that is present must be valid.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /auth/verify:
    post:
      operationId: authVerifyCreate
      description: A view that ignores the Authorization header.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /blocks:
    get:
      operationId: blocksRetrieve
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicUserPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /blocks/{id}:
    post:
      operationId: blocksCreate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: blocksDestroy
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /communes:
    get:
      operationId: communesList
      description: A view that ignores the Authorization header.
      tags:
      - communes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Commune'
          description: ''
  /communes/nearest:
    get:
      operationId: communesNearestRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - communes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Commune'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /daily-summary:
    get:
      operationId: dailySummaryRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - daily-summary
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailySummaryResponse'
          description: ''
  /devices/{id}:
    put:
      operationId: devicesUpdate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceUpdateRequest'
        required: true
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: devicesDestroy
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - sessionToken: []
      - {}
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /devices/{id}/notifications:
    get:
      operationId: devicesNotificationsRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxEntryPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /earthquakes:
    get:
      operationId: earthquakesList
      description: A view that ignores the Authorization header.
      tags:
      - earthquakes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EarthquakesResponse'
          description: ''
  /earthquakes/{id}:
    get:
      operationId: earthquakesRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: path
        name: id
        schema:
          type: string
        required: true
      tags:
      - earthquakes
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EarthquakeResponse'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /follows/{id}:
    post:
      operationId: followsCreate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follows
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: followsDestroy
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - follows
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /fuel-prices:
    get:
      operationId: fuelPricesRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        required: true
      tags:
      - fuel-prices
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FuelPricesResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /health/live:
    get:
      operationId: healthLiveRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
  /health/ready:
    get:
      operationId: healthReadyRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /home:
    get:
      operationId: homeRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        required: true
      tags:
      - home
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /indicators:
    get:
      operationId: indicatorsRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - indicators
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IndicatorsResponse'
          description: ''
  /me:
    get:
      operationId: meRetrieve
      description: Admits guests. A token that is present must be valid.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    patch:
      operationId: mePartialUpdate
      description: Admits guests. A token that is present must be valid.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: meDestroy
      description: Admits guests. A token that is present must be valid.
      tags:
      - me
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /media:
    post:
      operationId: mediaCreate
      description: Admits guests. A token that is present must be valid.
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /moderation/reports:
    get:
      operationId: moderationReportsRetrieve
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QueueItemPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /moderation/reports/{id}/dismiss:
    post:
      operationId: moderationReportsDismissCreate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /moderation/reports/{id}/hide:
    post:
      operationId: moderationReportsHideCreate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /moderation/reports/{id}/suspend-author:
    post:
      operationId: moderationReportsSuspendAuthorCreate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /movies:
    get:
      operationId: moviesRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        required: true
      tags:
      - movies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoviesResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /movies/cities:
    get:
      operationId: moviesCitiesRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        required: true
      tags:
      - movies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CinemaCitiesResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /news:
    get:
      operationId: newsRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - news
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewsResponse'
          description: ''
  /pharmacies:
    get:
      operationId: pharmaciesRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      tags:
      - pharmacies
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PharmaciesResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /posts:
    get:
      operationId: postsList
      description: Anyone reads; only members write.
      parameters:
      - in: query
        name: author
        schema:
          type: string
          format: uuid
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
      - in: query
        name: cursor
        schema:
          type: string
      - in: query
        name: feed
        schema:
          enum:
          - following
          type: string
          x-spec-enum-id: 44725e49afdc7f83
          minLength: 1
        description: '* `following` - following'
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
      tags:
      - posts
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: postsCreate
      description: Anyone reads; only members write.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPostRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /posts/{id}:
    get:
      operationId: postsRetrieve
      description: Anyone reads; only members write.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: postsDestroy
      description: Anyone reads; only members write.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /posts/{id}/reaction:
    put:
      operationId: postsReactionUpdate
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReactionRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionSummary'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    delete:
      operationId: postsReactionDestroy
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionSummary'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /posts/{id}/replies:
    get:
      operationId: postsRepliesRetrieve
      description: Anyone reads; only members write.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyPage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
    post:
      operationId: postsRepliesCreate
      description: Anyone reads; only members write.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReplyRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /replies/{id}:
    delete:
      operationId: repliesDestroy
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - replies
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /reports:
    post:
      operationId: reportsCreate
      description: Admits guests. A token that is present must be valid.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReportRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /restrictions:
    get:
      operationId: restrictionsRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - restrictions
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RestrictionsResponse'
          description: ''
  /sources:
    get:
      operationId: sourcesList
      description: A view that ignores the Authorization header.
      tags:
      - sources
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Source'
          description: ''
  /subway:
    get:
      operationId: subwayRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - subway
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SubwayResponse'
          description: ''
  /traffic-alerts:
    get:
      operationId: trafficAlertsRetrieve
      description: A view that ignores the Authorization header.
      tags:
      - traffic-alerts
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrafficAlertsResponse'
          description: ''
  /users/{id}:
    get:
      operationId: usersRetrieve
      description: Admits guests. A token that is present must be valid.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
  /weather:
    get:
      operationId: weatherRetrieve
      description: A view that ignores the Authorization header.
      parameters:
      - in: query
        name: commune
        schema:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        required: true
      tags:
      - weather
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: ''
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          format: uri
          nullable: true
        email:
          type: string
          format: email
        locale:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Español
            * `en` - English
          x-spec-enum-id: 90b58b0cd02404cf
        role:
          enum:
          - member
          - moderator
          type: string
          description: |-
            * `member` - Member
            * `moderator` - Moderator
          x-spec-enum-id: b4964460ae555c5c
        hasAcceptedRules:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - avatarUrl
      - createdAt
      - displayName
      - email
      - hasAcceptedRules
      - id
      - locale
      - role
    Answer:
      type: object
      properties:
        state:
          enum:
          - answered
          type: string
          description: '* `answered` - answered'
          x-spec-enum-id: deeadce4b405adcb
          default: answered
        answer:
          type: string
        topics:
          type: array
          items:
            enum:
            - earthquake
            - weather
            - fuel
            - subway
            - restriction
            - traffic
            - pharmacy
            - movies
            - indicators
            - news
            - emergency
            - unsupported
            type: string
            description: |-
              * `earthquake` - earthquake
              * `weather` - weather
              * `fuel` - fuel
              * `subway` - subway
              * `restriction` - restriction
              * `traffic` - traffic
              * `pharmacy` - pharmacy
              * `movies` - movies
              * `indicators` - indicators
              * `news` - news
              * `emergency` - emergency
              * `unsupported` - unsupported
            x-spec-enum-id: df580c2817430cb1
        commune:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        sources:
          type: array
          items:
            $ref: '#/components/schemas/Citation'
        links:
          type: array
          items:
            $ref: '#/components/schemas/AnswerLink'
      required:
      - answer
      - commune
      - links
      - sources
      - topics
    AnswerLink:
      type: object
      properties:
        title:
          type: string
        url:
          type: string
          description: A `tel:` or `https:` URL.
      required:
      - title
      - url
    CinemaCitiesResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/CinemaCity'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    CinemaCity:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        timeZone:
          type: string
        distanceKm:
          type: number
          format: double
          description: Zero for the city of the given commune.
        cinemaCount:
          type: integer
      required:
      - cinemaCount
      - code
      - distanceKm
      - name
      - timeZone
    Citation:
      type: object
      properties:
        name:
          type: string
        url:
          type: string
          format: uri
        isAvailable:
          type: boolean
        fetchedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - fetchedAt
      - isAvailable
      - name
      - url
    Commune:
      type: object
      properties:
        code:
          type: string
        name:
          type: string
        regionCode:
          type: string
        regionName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        timeZone:
          type: string
        isGreaterSantiago:
          type: boolean
        population:
          type: integer
        aliases:
          type: array
          items:
            type: string
      required:
      - aliases
      - code
      - isGreaterSantiago
      - lat
      - lng
      - name
      - population
      - regionCode
      - regionName
      - timeZone
    DailySummary:
      type: object
      properties:
        date:
          type: string
          format: date
        locale:
          type: string
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        stories:
          type: array
          items:
            $ref: '#/components/schemas/SummaryStory'
        earthquakes:
          type: array
          items:
            $ref: '#/components/schemas/SummaryEarthquake'
        indicators:
          type: array
          items:
            $ref: '#/components/schemas/SummaryIndicator'
      required:
      - createdAt
      - date
      - earthquakes
      - indicators
      - locale
      - stories
      - text
    DailySummaryResponse:
      type: object
      properties:
        data:
          allOf:
          - $ref: '#/components/schemas/DailySummary'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    Device:
      type: object
      properties:
        commune:
          type: string
        locale:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Español
            * `en` - English
          x-spec-enum-id: 90b58b0cd02404cf
        prefs:
          $ref: '#/components/schemas/Preferences'
        hasRelayDelivery:
          type: boolean
          description: Whether a push wakes this device's app when it is closed.
      required:
      - commune
      - hasRelayDelivery
      - locale
      - prefs
    DeviceUpdateRequest:
      type: object
      description: Base class that turns `lat` and `lng` into `position`, which is
        None without them.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        commune:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
        locale:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Español
            * `en` - English
          x-spec-enum-id: 90b58b0cd02404cf
        prefs:
          $ref: '#/components/schemas/PreferencesRequest'
        pushToken:
          nullable: true
          oneOf:
          - type: string
            pattern: ^[!-~]+$
            maxLength: 1024
          - type: string
            maxLength: 0
        platform:
          enum:
          - ios
          - android
          - null
          type: string
          description: |-
            * `ios` - Ios
            * `android` - Android
          x-spec-enum-id: f16174730ad20249
          nullable: true
      required:
      - commune
      - locale
      - prefs
    Earthquake:
      type: object
      properties:
        id:
          type: string
        magnitude:
          type: number
          format: double
        magnitudeType:
          type: string
        depthKm:
          type: number
          format: double
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        place:
          type: string
          readOnly: true
        time:
          type: string
          format: date-time
        isFelt:
          type: boolean
        agency:
          enum:
          - csn
          - usgs
          type: string
          description: |-
            * `csn` - csn
            * `usgs` - usgs
          x-spec-enum-id: ccdbc7f48acee7be
        url:
          type: string
          format: uri
      required:
      - agency
      - depthKm
      - id
      - isFelt
      - lat
      - lng
      - magnitude
      - magnitudeType
      - place
      - time
      - url
    EarthquakeResponse:
      type: object
      properties:
        data:
          allOf:
          - $ref: '#/components/schemas/Earthquake'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    EarthquakesResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/Earthquake'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
        strongEarthquakes:
          type: array
          items:
            $ref: '#/components/schemas/Earthquake'
          description: Magnitude 6 or more in the last 12 hours, newest first.
      required:
      - data
      - source
      - strongEarthquakes
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    FuelPrice:
      type: object
      properties:
        region:
          type: string
        city:
          type: string
        fuelType:
          enum:
          - '93'
          - '95'
          - '97'
          - diesel
          - kerosene
          type: string
          description: |-
            * `93` - 93
            * `95` - 95
            * `97` - 97
            * `diesel` - diesel
            * `kerosene` - kerosene
          x-spec-enum-id: ed5b90f325e10019
        scope:
          enum:
          - commune
          - region
          - null
          type: string
          description: |-
            * `commune` - commune
            * `region` - region
          x-spec-enum-id: 6c805d1268929f57
          nullable: true
        pricePerLitreClp:
          type: integer
          nullable: true
        nationalPricePerLitreClp:
          type: integer
        updatedAt:
          type: string
          format: date-time
          description: When the median was computed.
        cheapestStations:
          type: array
          items:
            $ref: '#/components/schemas/FuelStationOffer'
      required:
      - cheapestStations
      - city
      - fuelType
      - nationalPricePerLitreClp
      - pricePerLitreClp
      - region
      - scope
      - updatedAt
    FuelPricesResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/FuelPrice'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    FuelStationOffer:
      type: object
      properties:
        id:
          type: integer
        brand:
          type: string
        address:
          type: string
        communeName:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        pricePerLitreClp:
          type: integer
        isSelfService:
          type: boolean
        updatedAt:
          type: string
          format: date-time
      required:
      - address
      - brand
      - communeName
      - id
      - isSelfService
      - lat
      - lng
      - pricePerLitreClp
      - updatedAt
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HomeResponse:
      type: object
      properties:
        earthquakes:
          allOf:
          - $ref: '#/components/schemas/EarthquakesResponse'
          nullable: true
        weather:
          allOf:
          - $ref: '#/components/schemas/WeatherResponse'
          nullable: true
        subway:
          allOf:
          - $ref: '#/components/schemas/SubwayResponse'
          nullable: true
        indicators:
          allOf:
          - $ref: '#/components/schemas/IndicatorsResponse'
          nullable: true
        movies:
          allOf:
          - $ref: '#/components/schemas/MoviesTileResponse'
          nullable: true
        news:
          allOf:
          - $ref: '#/components/schemas/NewsTileResponse'
          nullable: true
        dailySummary:
          allOf:
          - $ref: '#/components/schemas/DailySummaryResponse'
          nullable: true
      required:
      - dailySummary
      - earthquakes
      - indicators
      - movies
      - news
      - subway
      - weather
    InboxEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        eventKey:
          type: string
        kind:
          enum:
          - quake
          - dailyWeather
          - extremeWeather
          - traffic
          - followed
          type: string
          description: |-
            * `quake` - Earthquake
            * `dailyWeather` - Daily Weather
            * `extremeWeather` - Extreme Weather
            * `traffic` - Traffic
            * `followed` - Followed
          x-spec-enum-id: c23b56b3cf7b9465
        title:
          type: string
        body:
          type: string
        path:
          type: string
          description: The app's link path that a tap opens.
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
          description: After it, the entry raises no notification.
      required:
      - body
      - createdAt
      - eventKey
      - expiresAt
      - id
      - kind
      - path
      - title
    InboxEntryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxEntry'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Indicator:
      type: object
      properties:
        code:
          enum:
          - uf
          - dolar
          - utm
          type: string
          description: |-
            * `uf` - uf
            * `dolar` - dolar
            * `utm` - utm
          x-spec-enum-id: b016b2250e4c64ca
        value:
          type: number
          format: double
        date:
          type: string
          format: date
        prevValue:
          type: number
          format: double
          nullable: true
        prevDate:
          type: string
          format: date
          nullable: true
        isStale:
          type: boolean
        history:
          type: array
          items:
            $ref: '#/components/schemas/IndicatorValue'
      required:
      - code
      - date
      - history
      - isStale
      - prevDate
      - prevValue
      - value
    IndicatorValue:
      type: object
      properties:
        date:
          type: string
          format: date
        value:
          type: number
          format: double
      required:
      - date
      - value
    IndicatorsResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/Indicator'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    MovieListing:
      type: object
      properties:
        id:
          type: string
        movieId:
          type: string
        title:
          type: string
        rating:
          type: string
        runtimeMinutes:
          type: integer
          nullable: true
        posterUrl:
          type: string
        cinema:
          type: string
        cinemaAddress:
          type: string
        cinemaUrl:
          type: string
          readOnly: true
        city:
          type: string
        format:
          type: string
        language:
          type: string
        showtimes:
          type: array
          items:
            type: string
            format: date-time
      required:
      - cinema
      - cinemaAddress
      - cinemaUrl
      - city
      - format
      - id
      - language
      - movieId
      - posterUrl
      - rating
      - runtimeMinutes
      - showtimes
      - title
    MoviePoster:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        posterUrl:
          type: string
      required:
      - id
      - posterUrl
      - title
    MoviesResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/MovieListing'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    MoviesTile:
      type: object
      properties:
        city:
          allOf:
          - $ref: '#/components/schemas/CinemaCity'
          description: The nearest city that has a cinema.
        movies:
          type: array
          items:
            $ref: '#/components/schemas/MoviePoster'
      required:
      - city
      - movies
    MoviesTileResponse:
      type: object
      properties:
        data:
          allOf:
          - $ref: '#/components/schemas/MoviesTile'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    NewPostRequest:
      type: object
      description: Base class that turns `lat` and `lng` into `position`, which is
        None without them.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 4
        commune:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
      required:
      - commune
      - text
    NewReactionRequest:
      type: object
      properties:
        kind:
          enum:
          - like
          - alert
          - thanks
          type: string
          description: |-
            * `like` - Like
            * `alert` - Alert
            * `thanks` - Thanks
          x-spec-enum-id: 3ac48c2a90a93c32
      required:
      - kind
    NewReplyRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 300
      required:
      - text
    NewReportRequest:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        replyId:
          type: string
          format: uuid
          nullable: true
        reason:
          enum:
          - spam
          - abuse
          - false_information
          - personal_data
          - other
          type: string
          description: |-
            * `spam` - Spam
            * `abuse` - Abuse
            * `false_information` - False Information
            * `personal_data` - Personal Data
            * `other` - Other
          x-spec-enum-id: df389575501098c6
      required:
      - postId
      - reason
    NewsItem:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        source:
          type: string
        url:
          type: string
          format: uri
        publishedAt:
          type: string
          format: date-time
      required:
      - id
      - publishedAt
      - source
      - title
      - url
    NewsResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/Story'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    NewsTileResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/TopStory'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    PatchedAccountUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 2
          maxLength: 30
        locale:
          enum:
          - es
          - en
          type: string
          description: |-
            * `es` - Español
            * `en` - English
          x-spec-enum-id: 90b58b0cd02404cf
        avatarMediaId:
          type: string
          format: uuid
          nullable: true
        hasAcceptedRules:
          type: boolean
    PharmaciesResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/Pharmacy'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    Pharmacy:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        address:
          type: string
        commune:
          type: string
        communeName:
          type: string
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        phone:
          type: string
          nullable: true
          readOnly: true
        date:
          type: string
          format: date
        schedule:
          enum:
          - shift
          - permanent
          - unconfirmed
          type: string
          description: |-
            * `shift` - shift
            * `permanent` - permanent
            * `unconfirmed` - unconfirmed
          x-spec-enum-id: 8c61e71aab182b4a
        opens:
          type: string
          description: Local time as HH:MM.
          readOnly: true
        closes:
          type: string
          description: Local time as HH:MM.
          readOnly: true
        opensAt:
          type: string
          format: date-time
          nullable: true
        closesAt:
          type: string
          format: date-time
          nullable: true
        isOpen:
          type: boolean
      required:
      - address
      - closes
      - closesAt
      - commune
      - communeName
      - date
      - id
      - isOpen
      - lat
      - lng
      - name
      - opens
      - opensAt
      - phone
      - schedule
    Photo:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - id
      - thumbnailUrl
      - url
      - width
    PollutionEpisode:
      type: object
      properties:
        level:
          enum:
          - alerta
          - preemergencia
          - emergencia
          type: string
          description: |-
            * `alerta` - alerta
            * `preemergencia` - preemergencia
            * `emergencia` - emergencia
          x-spec-enum-id: 8e6a0083190acd15
        url:
          type: string
          format: uri
        mayAddDigits:
          type: boolean
        mayAddNonCatalyticDigits:
          type: boolean
      required:
      - level
      - mayAddDigits
      - mayAddNonCatalyticDigits
      - url
    Post:
      type: object
      description: Reads a post of `get_post` or `get_feed_page`. The context must
        hold the request.
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/PublicUser'
        text:
          type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PostPhoto'
        photoUrls:
          type: array
          items:
            type: string
            format: uri
        place:
          type: string
          nullable: true
          readOnly: true
        lat:
          type: number
          format: double
          nullable: true
          readOnly: true
        lng:
          type: number
          format: double
          nullable: true
          readOnly: true
        geohash:
          type: string
          nullable: true
          readOnly: true
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        status:
          enum:
          - live
          - hidden
          - expired
          - deleted
          type: string
          description: |-
            * `live` - Live
            * `hidden` - Hidden
            * `expired` - Expired
            * `deleted` - Deleted
          x-spec-enum-id: 3e6e9eb9bd830b39
        isAssistant:
          type: boolean
          default: false
          description: 'Always false: the assistant writes only replies.'
        replyCount:
          type: integer
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        myReaction:
          enum:
          - like
          - alert
          - thanks
          - null
          type: string
          description: |-
            * `like` - Like
            * `alert` - Alert
            * `thanks` - Thanks
          x-spec-enum-id: 3ac48c2a90a93c32
          nullable: true
        assistantState:
          enum:
          - pending
          - answered
          - limit_reached
          - null
          type: string
          description: |-
            * `pending` - Pending
            * `answered` - Answered
            * `limit_reached` - Limit Reached
          x-spec-enum-id: 00336863cecb2040
          nullable: true
          readOnly: true
        assistantReply:
          allOf:
          - $ref: '#/components/schemas/Reply'
          nullable: true
          readOnly: true
        mentionLimitResetsAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
      required:
      - assistantReply
      - assistantState
      - author
      - authorId
      - createdAt
      - expiresAt
      - geohash
      - id
      - lat
      - lng
      - mentionLimitResetsAt
      - myReaction
      - photoUrls
      - photos
      - place
      - reactionCounts
      - replyCount
      - status
      - text
    PostPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    PostPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
          format: uri
        thumbnailUrl:
          type: string
          format: uri
        width:
          type: integer
        height:
          type: integer
      required:
      - height
      - id
      - thumbnailUrl
      - url
      - width
    Preferences:
      type: object
      properties:
        quake:
          type: boolean
        dailyWeather:
          type: boolean
        extremeWeather:
          type: boolean
        traffic:
          type: boolean
        followed:
          type: boolean
        minMagnitude:
          type: number
          format: double
          maximum: 10
          minimum: 0
          default: 5.0
        maxDistanceKm:
          type: integer
          maximum: 10000
          minimum: 1
          nullable: true
      required:
      - dailyWeather
      - extremeWeather
      - followed
      - quake
      - traffic
    PreferencesRequest:
      type: object
      properties:
        quake:
          type: boolean
        dailyWeather:
          type: boolean
        extremeWeather:
          type: boolean
        traffic:
          type: boolean
        followed:
          type: boolean
        minMagnitude:
          type: number
          format: double
          maximum: 10
          minimum: 0
          default: 5.0
        maxDistanceKm:
          type: integer
          maximum: 10000
          minimum: 1
          nullable: true
      required:
      - dailyWeather
      - extremeWeather
      - followed
      - quake
      - traffic
    Profile:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          format: uri
          nullable: true
        followerCount:
          type: integer
        followingCount:
          type: integer
        isFollowing:
          type: boolean
        isBlocked:
          type: boolean
      required:
      - avatarUrl
      - displayName
      - followerCount
      - followingCount
      - id
      - isBlocked
      - isFollowing
    Provider:
      type: object
      properties:
        name:
          type: string
        url:
          type: string
          format: uri
        isAvailable:
          type: boolean
      required:
      - isAvailable
      - name
      - url
    ProviderDetail:
      type: object
      properties:
        name:
          type: string
        url:
          type: string
          format: uri
        isAvailable:
          type: boolean
        key:
          type: string
        credit:
          type: string
        isFallback:
          type: boolean
        fetchedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - credit
      - fetchedAt
      - isAvailable
      - isFallback
      - key
      - name
      - url
    PublicUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          format: uri
          nullable: true
      required:
      - avatarUrl
      - displayName
      - id
    PublicUserPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PublicUser'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    QuestionRequest:
      type: object
      description: Base class that turns `lat` and `lng` into `position`, which is
        None without them.
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        question:
          type: string
          minLength: 1
          maxLength: 300
        commune:
          type: string
          pattern: ^[0-9]{5}$
          example: '13120'
      required:
      - commune
      - question
    QueueItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        replyId:
          type: string
          format: uuid
          nullable: true
        author:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          nullable: true
        text:
          type: string
        postText:
          type: string
          nullable: true
        photos:
          type: array
          items:
            $ref: '#/components/schemas/PostPhoto'
        createdAt:
          type: string
          format: date-time
        reportedAt:
          type: string
          format: date-time
        reportCount:
          type: integer
        reasons:
          type: array
          items:
            $ref: '#/components/schemas/ReasonCount'
        isHidden:
          type: boolean
      required:
      - author
      - createdAt
      - id
      - isHidden
      - photos
      - postId
      - postText
      - reasons
      - replyId
      - reportCount
      - reportedAt
      - text
    QueueItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/QueueItem'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ReactionCounts:
      type: object
      properties:
        like:
          type: integer
        alert:
          type: integer
        thanks:
          type: integer
      required:
      - alert
      - like
      - thanks
    ReactionSummary:
      type: object
      properties:
        postId:
          type: string
          format: uuid
        reactionCounts:
          $ref: '#/components/schemas/ReactionCounts'
        myReaction:
          enum:
          - like
          - alert
          - thanks
          - null
          type: string
          description: |-
            * `like` - Like
            * `alert` - Alert
            * `thanks` - Thanks
          x-spec-enum-id: 3ac48c2a90a93c32
          nullable: true
      required:
      - myReaction
      - postId
      - reactionCounts
    ReasonCount:
      type: object
      properties:
        reason:
          enum:
          - spam
          - abuse
          - false_information
          - personal_data
          - other
          type: string
          description: |-
            * `spam` - Spam
            * `abuse` - Abuse
            * `false_information` - False Information
            * `personal_data` - Personal Data
            * `other` - Other
          x-spec-enum-id: df389575501098c6
        count:
          type: integer
      required:
      - count
      - reason
    Reply:
      type: object
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
          nullable: true
        author:
          allOf:
          - $ref: '#/components/schemas/PublicUser'
          nullable: true
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        isAssistant:
          type: boolean
      required:
      - author
      - authorId
      - createdAt
      - id
      - isAssistant
      - postId
      - text
    ReplyPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Report:
      type: object
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        replyId:
          type: string
          format: uuid
          nullable: true
        reporterId:
          type: string
          format: uuid
        reason:
          enum:
          - spam
          - abuse
          - false_information
          - personal_data
          - other
          type: string
          description: |-
            * `spam` - Spam
            * `abuse` - Abuse
            * `false_information` - False Information
            * `personal_data` - Personal Data
            * `other` - Other
          x-spec-enum-id: df389575501098c6
        state:
          enum:
          - open
          - hidden
          - dismissed
          type: string
          description: |-
            * `open` - Open
            * `hidden` - Hidden
            * `dismissed` - Dismissed
          x-spec-enum-id: 8f852f636748700e
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - postId
      - reason
      - replyId
      - reporterId
      - state
    Restriction:
      type: object
      properties:
        date:
          type: string
          format: date
        state:
          enum:
          - restricted
          - unrestricted
          - out_of_season
          - not_published
          type: string
          description: |-
            * `restricted` - restricted
            * `unrestricted` - unrestricted
            * `out_of_season` - out_of_season
            * `not_published` - not_published
          x-spec-enum-id: 287fd5fd972c7374
        active:
          type: boolean
        digits:
          type: array
          items:
            type: integer
        nonCatalyticDigits:
          type: array
          items:
            type: integer
        startsAt:
          type: string
          format: date-time
          nullable: true
        endsAt:
          type: string
          format: date-time
          nullable: true
        isHoliday:
          type: boolean
        episode:
          allOf:
          - $ref: '#/components/schemas/PollutionEpisode'
          nullable: true
        credit:
          type: string
      required:
      - active
      - credit
      - date
      - digits
      - endsAt
      - episode
      - isHoliday
      - nonCatalyticDigits
      - startsAt
      - state
    RestrictionsResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/Restriction'
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SignIn:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
      required:
      - token
      - user
    Source:
      type: object
      properties:
        name:
          type: string
        providers:
          type: array
          items:
            $ref: '#/components/schemas/ProviderDetail'
      required:
      - name
      - providers
    SourceState:
      type: object
      properties:
        isAvailable:
          type: boolean
        fetchedAt:
          type: string
          format: date-time
          nullable: true
        providers:
          type: array
          items:
            $ref: '#/components/schemas/Provider'
      required:
      - fetchedAt
      - isAvailable
      - providers
    Story:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        source:
          type: string
        url:
          type: string
          format: uri
        publishedAt:
          type: string
          format: date-time
        outletCount:
          type: integer
        related:
          type: array
          items:
            $ref: '#/components/schemas/NewsItem'
      required:
      - id
      - outletCount
      - publishedAt
      - related
      - source
      - title
      - url
    SubwayLine:
      type: object
      properties:
        line:
          enum:
          - L1
          - L2
          - L3
          - L4
          - L4A
          - L5
          - L6
          type: string
          description: |-
            * `L1` - L1
            * `L2` - L2
            * `L3` - L3
            * `L4` - L4
            * `L4A` - L4A
            * `L5` - L5
            * `L6` - L6
          x-spec-enum-id: ef080b187e1acc4d
        state:
          enum:
          - normal
          - delayed
          - partial
          - closed
          - unknown
          type: string
          x-spec-enum-id: da1aa8f408cd2718
          description: |-
            `closed` outside service hours.

            * `normal` - normal
            * `delayed` - delayed
            * `partial` - partial
            * `closed` - closed
            * `unknown` - unknown
        reportedState:
          enum:
          - normal
          - delayed
          - partial
          - closed
          - unknown
          type: string
          x-spec-enum-id: da1aa8f408cd2718
          description: |-
            Ignores the clock.

            * `normal` - normal
            * `delayed` - delayed
            * `partial` - partial
            * `closed` - closed
            * `unknown` - unknown
        message:
          type: string
        terminals:
          type: array
          items:
            type: string
        affectedStations:
          type: array
          items:
            $ref: '#/components/schemas/SubwayStation'
        serviceHours:
          type: array
          items:
            $ref: '#/components/schemas/SubwayServiceHours'
        updatedAt:
          type: string
          format: date-time
      required:
      - affectedStations
      - line
      - message
      - reportedState
      - serviceHours
      - state
      - terminals
      - updatedAt
    SubwayResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/SubwayLine'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    SubwayServiceHours:
      type: object
      properties:
        opensAt:
          type: string
          format: date-time
        closesAt:
          type: string
          format: date-time
      required:
      - closesAt
      - opensAt
    SubwayStation:
      type: object
      properties:
        name:
          type: string
        state:
          enum:
          - open
          - closed
          - entrances_closed
          - interchange_closed
          - unknown
          type: string
          description: |-
            * `open` - open
            * `closed` - closed
            * `entrances_closed` - entrances_closed
            * `interchange_closed` - interchange_closed
            * `unknown` - unknown
          x-spec-enum-id: 2cc0f433320c00cc
      required:
      - name
      - state
    SummaryEarthquake:
      type: object
      properties:
        id:
          type: string
        magnitude:
          type: number
          format: double
        place:
          type: string
        time:
          type: string
          format: date-time
      required:
      - id
      - magnitude
      - place
      - time
    SummaryIndicator:
      type: object
      properties:
        code:
          enum:
          - uf
          - dolar
          - utm
          type: string
          description: |-
            * `uf` - uf
            * `dolar` - dolar
            * `utm` - utm
          x-spec-enum-id: b016b2250e4c64ca
        value:
          type: number
          format: double
        prevValue:
          type: number
          format: double
          nullable: true
      required:
      - code
      - prevValue
      - value
    SummaryStory:
      type: object
      properties:
        title:
          type: string
        url:
          type: string
          format: uri
        publishedAt:
          type: string
          format: date-time
        outletCount:
          type: integer
        source:
          type: string
      required:
      - outletCount
      - publishedAt
      - source
      - title
      - url
    TopStory:
      type: object
      properties:
        id:
          type: string
        title:
          type: string
        source:
          type: string
        url:
          type: string
          format: uri
        publishedAt:
          type: string
          format: date-time
        outletCount:
          type: integer
      required:
      - id
      - outletCount
      - publishedAt
      - source
      - title
      - url
    TrafficAlert:
      type: object
      properties:
        id:
          type: string
        category:
          enum:
          - incident
          - roadwork
          - bus_detour
          - road_closure
          - road_damage
          type: string
          description: |-
            * `incident` - incident
            * `roadwork` - roadwork
            * `bus_detour` - bus_detour
            * `road_closure` - road_closure
            * `road_damage` - road_damage
          x-spec-enum-id: 515c7fd4f45a7db6
        place:
          type: string
        text:
          type: string
        url:
          type: string
          description: Empty when the provider has no page for the alert.
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        providerName:
          type: string
        createdAt:
          type: string
          format: date-time
        hasTime:
          type: boolean
          description: False when only the date is known.
      required:
      - category
      - createdAt
      - hasTime
      - id
      - lat
      - lng
      - place
      - providerName
      - text
      - url
    TrafficAlertsResponse:
      type: object
      properties:
        data:
          type: array
          items:
            $ref: '#/components/schemas/TrafficAlert'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    WeatherAlert:
      type: object
      properties:
        type:
          enum:
          - storm
          - rain
          - wind
          - heat
          - cold
          type: string
          description: |-
            * `storm` - storm
            * `rain` - rain
            * `wind` - wind
            * `heat` - heat
            * `cold` - cold
          x-spec-enum-id: 3985032a3e6da91a
        severity:
          enum:
          - moderate
          - severe
          type: string
          description: |-
            * `moderate` - moderate
            * `severe` - severe
          x-spec-enum-id: fe181445269132a7
        date:
          type: string
          format: date
        value:
          type: number
          format: double
          description: In mm, km/h or °C; the WMO code for a storm.
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
      required:
      - date
      - from
      - severity
      - to
      - type
      - value
    WeatherDay:
      type: object
      properties:
        date:
          type: string
          format: date
        weatherCode:
          type: integer
          nullable: true
        minC:
          type: number
          format: double
          nullable: true
        maxC:
          type: number
          format: double
          nullable: true
        rainProb:
          type: integer
          nullable: true
        rainMm:
          type: number
          format: double
          nullable: true
        gustKmh:
          type: number
          format: double
          nullable: true
        uvIndex:
          type: number
          format: double
          nullable: true
        sunrise:
          type: string
          format: date-time
          nullable: true
        sunset:
          type: string
          format: date-time
          nullable: true
      required:
      - date
      - gustKmh
      - maxC
      - minC
      - rainMm
      - rainProb
      - sunrise
      - sunset
      - uvIndex
      - weatherCode
    WeatherHour:
      type: object
      properties:
        time:
          type: string
          format: date-time
        tempC:
          type: number
          format: double
          nullable: true
        weatherCode:
          type: integer
          nullable: true
        rainProb:
          type: integer
          nullable: true
        windKmh:
          type: number
          format: double
          nullable: true
      required:
      - rainProb
      - tempC
      - time
      - weatherCode
      - windKmh
    WeatherResponse:
      type: object
      properties:
        data:
          allOf:
          - $ref: '#/components/schemas/WeatherSnapshot'
          nullable: true
        source:
          $ref: '#/components/schemas/SourceState'
      required:
      - data
      - source
    WeatherSnapshot:
      type: object
      properties:
        city:
          type: string
        tempC:
          type: number
          format: double
          nullable: true
        tomorrowMinC:
          type: number
          format: double
          nullable: true
        tomorrowMaxC:
          type: number
          format: double
          nullable: true
        rainProb:
          type: integer
          nullable: true
          description: For tomorrow, in percent.
        sunrise:
          type: string
          format: date-time
          nullable: true
        sunset:
          type: string
          format: date-time
          nullable: true
        fetchedAt:
          type: string
          format: date-time
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/WeatherAlert'
        hours:
          type: array
          items:
            $ref: '#/components/schemas/WeatherHour'
        days:
          type: array
          items:
            $ref: '#/components/schemas/WeatherDay'
      required:
      - alerts
      - city
      - days
      - fetchedAt
      - hours
      - rainProb
      - sunrise
      - sunset
      - tempC
      - tomorrowMaxC
      - tomorrowMinC
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
