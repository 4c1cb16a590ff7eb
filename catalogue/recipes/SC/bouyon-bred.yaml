title: {fr: Bouyon bred, en: Bouyon bred}
aliases: [bouillon brèdes, bouyon bred mouroum]
summary:
  fr: Bouillon clair de feuilles de moringa et de poisson frit, dont on arrose le riz du soir.
  en: A clear broth of moringa leaves and fried fish, ladled over the evening rice.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 2
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Bouyon bred, en: Bouyon bred}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: clay, plating: beside, base: rice, sauce: clear green, toppings: [leaves, fish_steak]}
ingredients:
  - 200 g moringa_leaves
  - 350 g kingfish | en petites darnes | in small steaks
  - 1 onion | émincé | sliced
  - 1 tomato | en quartiers | quartered
  - 2 clove garlic | pilé | pounded
  - 15 g ginger | pilé | pounded
  - 2 tbsp vegetable_oil
  - 1 l water | bouillante | boiling
  - 300 g rice for_starch
  - salt
steps:
  - fr: Salez le thazard et faites-le bien dorer 6 min dans l’huile. Ajoutez l’oignon, l’ail, le gingembre et la tomate, puis l’eau mesurée, et laissez bouillir 7 min.
    en: Salt the kingfish and brown it well in the oil for 6 min. Add the onion, garlic, ginger and tomato, then the measured water, and boil for 7 min.
  - fr: Pendant ce temps, faites cuire le riz 18 min à feu doux, à couvert, dans deux fois son volume d’eau salée, pour le servir sous le bouillon.
    en: Meanwhile, cook the rice over low heat for 18 min, covered, in twice its volume of salted water, to serve under the broth.
    for_starch: true
  - fr: Jetez les feuilles de moringa sans leurs tiges dans le bouillon et cuisez 5 min à découvert pour qu’elles restent vertes. Rectifiez le sel.
    en: Throw the moringa leaves, without their stalks, into the broth and cook, uncovered, for 5 min so that they stay green. Adjust the salt.
