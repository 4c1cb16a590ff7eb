title: {fr: Riz et stew de poulet, en: Rice and chicken stew}
aliases: [Sunday rice, obe ata, Nigerian stew]
summary:
  fr: Poulet frit puis mijoté dans une sauce rouge bien réduite, le déjeuner du retour de l’église.
  en: Chicken fried and then simmered in a well-reduced red stew, the lunch that follows church.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
occasions: [christmas]
keeps: 3
freezes: true
goes_with: [ng-dodo, ng-nigerian-salad]
starch: {side: ng-white-rice, dish: {fr: Stew de poulet, en: Chicken stew}, alternatives: [ng-boiled-yam, cm-plantains-bouillis, za-sliced-bread]}
art: {vessel: enamel, plating: beside, base: rice, sauce: smooth red orange, toppings: [drumstick]}
ingredients:
  - 900 g chicken | découpé | jointed
  - 6 tomato
  - 2 red_pepper
  - 1 scotch_bonnet optional
  - 2 onion
  - 5 tbsp vegetable_oil
  - 1 tsp curry_powder
  - 1 tsp thyme
  - 1 stock_cube
  - 350 g parboiled_rice for_starch
  - salt
steps:
  - fr: Étuvez le poulet 20 min à couvert avec le curry, le thym, le cube, la moitié des oignons et un fond d’eau.
    en: Steam the chicken in a covered pot for 20 min with the curry powder, thyme, stock cube, half the onions and a splash of water.
  - fr: Séchez les morceaux et dorez-les 8 min dans l’huile à feu vif, puis sortez-les.
    en: Pat the pieces dry, brown them in the oil over high heat for 8 min and lift them out.
  - fr: Mixez les tomates, les poivrons, le piment et le reste des oignons. Faites frire cette purée 25 min dans la même huile, jusqu’à ce qu’elle perde son acidité.
    en: Blend the tomatoes, red peppers, Scotch bonnet and remaining onions. Fry this purée in the same oil for 25 min, until it loses its sourness.
  - fr: Pendant ce temps, faites bouillir le riz 18 min dans beaucoup d’eau salée et laissez-le sécher dans une passoire.
    en: Meanwhile, boil the rice in lots of salted water for 18 min and let it steam dry in a sieve.
    for_starch: true
  - fr: Remettez le poulet et son bouillon dans la sauce pour 10 min, jusqu’à ce que son jus soit clair à l’os. Goûtez et salez.
    en: Return the chicken and its broth to the stew for 10 min, until the juices run clear at the bone. Taste and add salt.
