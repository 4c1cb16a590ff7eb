title: {fr: Sauce nététou, en: Netetou relish}
aliases: [suul, soule, sauce nététou]
summary:
  fr: Condiment puissant de néré fermenté et de poisson fumé, qui accompagne le thiéboudienne blanc.
  en: A powerful relish of fermented locust beans and smoked fish that goes with white thieboudienne.
type: side
servings: 6
minutes: 30
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: clay, plating: pool, sauce: minced dark_brown, toppings: [lime, chilli]}
ingredients:
  - 60 g soumbala
  - 60 g kethiakh | sans peau ni arêtes | skinned and boned
  - 4 spring_onion
  - 2 dried_chilli optional
  - 2 lime
steps:
  - fr: Lavez le soumbala dans plusieurs eaux, puis pilez-le avec le kéthiakh, les oignons verts et les piments.
    en: Wash the locust beans in several changes of water, then pound them with the kethiakh, spring onions and chillies.
  - fr: Serrez la pâte dans du papier cuisson et cuisez-la 18 min à la vapeur.
    en: Wrap the paste in baking paper and steam it for 18 min.
  - fr: Déballez-la et détendez-la avec le jus des citrons verts et un peu d’eau chaude.
    en: Unwrap and loosen it with the lime juice and a little hot water.
