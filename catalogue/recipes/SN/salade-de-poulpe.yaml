title: {fr: Salade de poulpe, en: Octopus salad with lime}
aliases: [yaranka]
summary:
  fr: Poulpe tendre en vinaigrette au citron vert, servi en entrée dans les restaurants de bord de mer.
  en: Tender octopus in a lime dressing, served as a starter in seaside restaurants.
type: starter
servings: 6
minutes: 110
frequency: rare
keeps: 1
art: {vessel: plate, plating: pool, base: salad, toppings: [octopus, tomato, onion, lime]}
ingredients:
  - 900 g octopus | nettoyé | cleaned
  - 1 bay_leaf
  - 3 lime
  - 2 tsp mustard
  - 2 tbsp vegetable_oil
  - 1 red_onion | émincé | sliced
  - 1 green_pepper | en dés | diced
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Faites frémir le poulpe 55 min dans de l’eau avec le laurier, jusqu’à ce qu’une pointe y entre sans effort. Laissez-le tiédir 20 min dans son eau.
    en: Simmer the octopus in water with the bay leaf for 55 min, until a knife tip slides in. Let it cool in its water for 20 min.
  - fr: Émulsionnez le jus des citrons verts, la moutarde, l’huile et peu de sel.
    en: Whisk together the lime juice, mustard, oil and a little salt.
  - fr: Tranchez les tentacules, mêlez-les à la sauce avec l’oignon rouge, le poivron et les tomates, et laissez 20 min au frais.
    en: Slice the tentacles, toss in the dressing with the red onion, green pepper and tomatoes, and chill for 20 min.
