title: {fr: Sechu sa khoho, en: Sechu sa khoho}
aliases: [Basotho chicken stew]
summary:
  fr: Poulet de ferme cuit lentement dans son jus, tué pour honorer un parent en visite.
  en: Farm chicken cooked slowly in its own gravy, killed to honour a visiting relative.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
art: {vessel: pot, plating: beside, base: ball white, sauce: clear caramel, toppings: [drumstick, onion]}
ingredients:
  - 1.2 kg chicken | fermier, découpé | free-range, jointed
  - 2 onion
  - 2 tomato
  - 1 tbsp vegetable_oil
  - 0.5 tsp white_pepper
  - 340 g maize_flour
  - salt
steps:
  - fr: Faites frémir le poulet 1 h dans de l’eau salée à hauteur, jusqu’à ce que la cuisse soit tendre et son jus clair. Versez le bouillon dans un pichet.
    en: Simmer the chicken in salted water to cover for 1 h, until the leg is tender and its juices run clear. Pour the broth into a jug.
  - fr: Laissez les morceaux rissoler 10 min dans la marmite avec l’huile et les oignons hachés.
    en: Let the pieces brown in the pot for 10 min with the oil and chopped onions.
  - fr: Ajoutez les tomates râpées, le poivre blanc et la moitié du bouillon et faites réduire 20 min.
    en: Add the grated tomatoes, white pepper and half the broth and reduce for 20 min.
  - fr: Pendant ce temps, cuisez la farine de maïs 20 min dans une fois et demie son volume d’eau bouillante, en une papa bien raide pour saucer.
    en: Meanwhile, cook the maize flour for 20 min in one and a half times its volume of boiling water, to a stiff papa for mopping up.
