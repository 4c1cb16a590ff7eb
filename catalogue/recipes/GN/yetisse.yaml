title: {fr: Yétissé, en: Yetisse}
summary:
  fr: Poisson doré à l’huile rouge puis mijoté avec de l’aubergine et des carottes, servi à midi avec un riz au gombo.
  en: Fish browned in red oil and then simmered with aubergine and carrots, served at midday with okra rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
goes_with: [gn-puree-de-piment]
starch: {side: ci-riz-blanc, dish: {fr: Yétissé, en: Yetisse}, alternatives: [gn-fonio-nature]}
art: {vessel: clay, plating: beside, base: rice cream, sauce: chunky rust red, toppings: [fish_steak, aubergine, carrot]}
ingredients:
  - 700 g capitaine | en darnes | in steaks
  - 1 lime
  - 5 tbsp palm_oil
  - 2 onion | pilés | pounded
  - 4 tomato | pilées | pounded
  - 1 aubergine | en gros dés | in large dice
  - 2 carrot | en tronçons | in chunks
  - 1 scotch_bonnet optional
  - 400 g rice for_starch
  - 8 okra for_starch
  - salt
steps:
  - fr: Frottez le capitaine de sel et de jus de citron vert. Séchez-le, dorez-le 3 min par face dans l’huile de palme à feu moyen et réservez-le.
    en: Rub the Nile perch with salt and the lime juice. Dry it, brown it in the palm oil over medium heat for 3 min a side and set it aside.
  - fr: Faites revenir les oignons et les tomates 7 min dans la même huile. Ajoutez l’aubergine, les carottes et le piment entier, couvrez d’eau, salez et cuisez 20 min.
    en: Fry the onions and tomatoes in the same oil for 7 min. Add the aubergine, carrots and whole Scotch bonnet, cover with water, season and cook for 20 min.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans deux fois son volume d’eau salée, les gombos posés dessus.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min in twice its volume of salted water, with the okra sitting on top.
    for_starch: true
  - fr: Couchez les darnes sur les légumes et laissez cuire à couvert 10 min à feu doux.
    en: Lay the steaks on the vegetables and cook, covered, for 10 min on low heat.
  - fr: Pilez les gombos et mêlez-les au riz avant de le servir.
    en: Pound the okra and mix it through the rice before serving.
    for_starch: true
