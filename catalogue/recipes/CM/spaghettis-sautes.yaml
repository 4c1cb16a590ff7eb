title: {fr: Spaghettis sautés à la sardine, en: Fried spaghetti with sardines}
aliases: [spaghetti sauté]
summary:
  fr: Spaghettis cassés, revenus à la tomate et à la sardine, le dîner des cafétérias et des chambres d’étudiants.
  en: Broken spaghetti fried with tomato and sardines, dinner in street cafeterias and student rooms.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: skillet, plating: crown, base: noodles orange, toppings: [small_fish, pepper green, onion]}
ingredients:
  - 340 g spaghetti
  - 2 tin tinned_sardines
  - 3 tomato
  - 1 onion
  - 1 green_pepper
  - 2 sprig celery
  - 1 tsp chilli_paste optional
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Cassez les spaghettis en deux et cuisez-les 8 min à l’eau bouillante salée. Ils doivent rester fermes.
    en: Snap the spaghetti in half and cook for 8 min in salted boiling water. It should stay firm.
  - fr: Pendant ce temps, faites sauter l’oignon, le poivron, le céleri et les tomates hachés 8 min dans l’huile.
    en: Meanwhile, fry the chopped onion, green pepper, celery and tomatoes in the oil for 8 min.
  - fr: Ajoutez les pâtes égouttées et la purée de piment, et remuez 3 min à feu vif, jusqu’à ce qu’il ne reste plus de jus.
    en: Add the drained pasta and the chilli paste and stir for 3 min over high heat, until no liquid is left.
  - fr: Posez les sardines en morceaux dessus et laissez cuire à couvert 1 min pour les réchauffer.
    en: Lay the sardines on top in pieces and cook, covered, for 1 min to warm them.
