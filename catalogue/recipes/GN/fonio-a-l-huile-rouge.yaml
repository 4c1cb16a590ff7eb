title: {fr: Fonio à l’huile rouge, en: Fonio with red oil and soumbara}
summary:
  fr: Fonio simplement mêlé d’huile de palme, de soumbara et d’oignons verts, quand il n’y a pas de sauce à la maison.
  en: Fonio simply tossed with palm oil, soumbara and spring onions, for when there is no sauce in the house.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 20
frequency: sometimes
keeps: 1
art: {vessel: enamel, plating: crown, base: couscous orange, toppings: [tomato, chilli], finish: herbs}
ingredients:
  - 300 g fonio | précuit | precooked
  - 600 ml water
  - 3 tbsp palm_oil
  - 1 bunch spring_onion | ciselés | sliced
  - 2 tbsp soumbala
  - 2 dried_chilli optional
  - 2 tomato | en quartiers | in wedges
  - salt
steps:
  - fr: Versez le fonio dans l’eau bouillante salée. Dès qu’il l’a absorbée, après 2 min, couvrez et laissez-le gonfler 7 min hors du feu.
    en: Tip the fonio into the boiling salted water. Once that is absorbed, after 2 min, cover and let it swell off the heat for 7 min.
  - fr: Pendant ce temps, torréfiez le soumbala et les piments 3 min et broyez-les. Faites grésiller les oignons verts 2 min dans l’huile de palme.
    en: Meanwhile, roast the locust beans and chillies for 3 min and grind them. Sizzle the spring onions in the palm oil for 2 min.
  - fr: Mélangez le tout jusqu’à ce que chaque grain soit orange et servez avec les tomates.
    en: Mix everything until each grain is orange and serve with the tomatoes.
