openapi: 3.0.3
info:
  title: Altiro API
  version: 1.0.0
paths:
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
components:
  schemas:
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
        indicators:
          allOf:
          - $ref: '#/components/schemas/IndicatorsResponse'
          nullable: true
      required:
      - indicators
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
