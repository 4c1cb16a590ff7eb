title: {fr: Pain-sardine, en: Bread and sardine}
aliases: [pain chargé sardine]
summary:
  fr: Le sandwich des départs en car et des meetings, où l’huile de la boîte imbibe toute la mie.
  en: The sandwich of early coach journeys and rallies, with the oil from the tin soaked into the crumb.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
same_as: ci-pain-sardine
art: {vessel: enamel, plating: pile, toppings: [sandwich, small_fish, onion]}
ingredients:
  - 2 tin tinned_sardines
  - 1 baguette
  - 0.5 red_onion
  - 1 tsp chilli_paste optional
steps:
  - fr: Ouvrez les sardines et mélangez un peu du jus de la boîte à la purée de piment.
    en: Open the sardines and stir a little liquid from the tin into the chilli paste.
  - fr: Fendez la baguette sur un côté et arrosez l’intérieur de ce mélange.
    en: Split the baguette down one side and drizzle this inside.
  - fr: Alignez-y les sardines, aplatissez-les à la fourchette, couvrez d’oignon en fines lamelles et coupez en parts.
    en: Line up the sardines in it, flatten them with a fork, cover with thin slivers of onion and cut into portions.
