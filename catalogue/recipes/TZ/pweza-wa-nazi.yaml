title: {fr: Pweza wa nazi, en: Pweza wa nazi}
aliases: [mchuzi wa pweza]
summary:
  fr: Poulpe mijoté au coco et à la cardamome, cuisiné à Zanzibar après la pêche des grandes marées.
  en: Octopus simmered with coconut and cardamom, cooked in Zanzibar after the spring-tide catch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
festive: true
frequency: regional
keeps: 2
freezes: true
starch: {side: tz-wali-mweupe, dish: {fr: Pweza wa nazi, en: Pweza wa nazi}, alternatives: [ke-chapati-nature, ke-ugali]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy rust, toppings: [octopus, lime]}
ingredients:
  - 1 kg octopus | nettoyé | cleaned
  - 1 onion | haché | chopped
  - 4 clove garlic | pilé | crushed
  - 1 tbsp vegetable_oil
  - 4 cardamom | gousses | pods
  - 2 tsp curry_powder
  - 2 tbsp tomato_paste
  - 350 ml coconut_milk
  - 300 g rice for_starch
  - salt
steps:
  - fr: Mettez le poulpe dans une cocotte avec un fond d’eau, couvrez et laissez-le cuire 50 min à feu doux, jusqu’à ce qu’une pointe le traverse. Tronçonnez-le.
    en: Put the octopus in a pot with a little water, cover and cook over low heat for 50 min, until a skewer passes through. Cut it up.
  - fr: Faites blondir l’oignon et l’ail dans l’huile 5 min, puis ajoutez la cardamome, le curry et le concentré de tomate.
    en: Cook the onion and garlic in the oil for 5 min until golden, then add the cardamom, curry powder and tomato purée.
  - fr: Ajoutez les morceaux et le lait de coco, et laissez réduire 18 min. Salez à peine.
    en: Add the pieces and the coconut milk, and reduce for 18 min. Salt very lightly.
  - fr: Pendant ce temps, cuisez le riz 17 min à couvert dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice, covered, for 17 min in twice its volume of salted water.
    for_starch: true
