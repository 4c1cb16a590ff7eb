title: {fr: Missalas, en: Missalas}
aliases: [missala, crevettes du Niari]
summary:
  fr: Grosses crevettes de rivière en sauce tomate à l’ail, la gourmandise que l’on s’offre en passant à Dolisie.
  en: Large river prawns in a garlicky tomato sauce, the treat of any stop in Dolisie.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
frequency: regional
keeps: 1
starch: {side: ci-riz-blanc, dish: {fr: Missalas, en: Missalas}, alternatives: [cd-chikwangue, cm-plantains-frits]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky red, toppings: [prawn], finish: herbs}
ingredients:
  - 800 g prawns | avec leur tête, d’eau douce si possible | heads on, freshwater if possible
  - 4 tomato
  - 6 clove garlic
  - 5 spring_onion
  - 2 bird_chilli optional
  - 10 sprig parsley
  - 3 tbsp vegetable_oil
  - 280 g rice for_starch
  - salt
steps:
  - fr: Coupez les antennes des crevettes et faites-les rougir 3 min dans l’huile en appuyant sur les têtes. Retirez-les.
    en: Trim the prawns’ feelers and redden them in the oil for 3 min, pressing on the heads. Take them out.
  - fr: Dans ces sucs, faites compoter l’ail, les oignons verts, les piments et les tomates hachés 15 min à feu moyen.
    en: In those juices, stew the chopped garlic, spring onions, chillies and tomatoes for 15 min over medium heat.
  - fr: Pendant ce temps, plongez le riz 13 min dans une grande casserole d’eau salée, puis égouttez-le pour accompagner les crevettes.
    en: Meanwhile, boil the rice for 13 min in a large pan of salted water, then drain it to go with the prawns.
    for_starch: true
  - fr: Terminez la cuisson des crevettes 4 min dans la sauce, salez et couvrez de persil.
    en: Finish cooking the prawns in the sauce for 4 min, season and sprinkle with parsley.
