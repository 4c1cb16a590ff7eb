title: {fr: Beignets de chou-fleur en sauce, en: Cauliflower fritters in broth}
aliases: [tadjine chou-fleur, chiflor, طاجين الشيفلور]
summary:
  fr: Bouquets de chou-fleur frits à l’œuf puis mijotés dans un jus d’agneau, un plat familial d’hiver.
  en: Cauliflower florets fried in egg, then simmered in lamb juices, a family dish in winter.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 2
goes_with: [dz-zroudia-mchermla]
starch: {side: ma-pain-rond, dish: {fr: Beignets de chou-fleur en sauce, en: Cauliflower fritters in broth}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: enamel, plating: pool, sauce: clear gold, toppings: [cauliflower gold, meat], finish: herbs}
ingredients:
  - 500 g lamb | en morceaux | in pieces
  - 1 cauliflower | en bouquets | in florets
  - 1 onion | râpé | grated
  - 2 tsp smen
  - 0.5 tsp cinnamon
  - 2 egg
  - 50 g wheat_flour
  - 400 ml vegetable_oil for_frying
  - 700 ml water
  - 8 sprig parsley
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Faites revenir à feu moyen l’agneau et l’oignon 8 min dans le smen. Ajoutez cannelle, sel et eau, et cuisez 1 h à couvert.
    en: Fry the lamb and onion in the smen over medium heat for 8 min. Add the cinnamon, salt and water, and cook, covered, for 1 h.
  - fr: Pendant ce temps, ébouillantez le chou-fleur 6 min et séchez-le bien.
    en: Meanwhile, boil the cauliflower for 6 min and dry it well.
  - fr: Roulez les bouquets dans la farine, puis dans les œufs battus, et faites-les frire 4 min par fournée dans l’huile à 175 °C. Égouttez bien.
    en: Roll the florets in the flour, then the beaten eggs, and fry in the oil at 175 °C for 4 min per batch. Drain well.
  - fr: Posez-les sur la viande et laissez-les boire la sauce 6 min à feu doux. Parsemez de persil.
    en: Rest them on the meat and let them soak up the sauce over low heat for 6 min. Scatter with the parsley.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
