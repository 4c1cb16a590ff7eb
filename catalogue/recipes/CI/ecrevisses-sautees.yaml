title: {fr: Écrevisses sautées, en: Sautéed river prawns}
aliases: [crevettes sautées]
summary:
  fr: Les grosses crevettes d’eau douce, appelées ici écrevisses, sautées à l’ail et à la tomate.
  en: Large freshwater prawns, known here as écrevisses, sautéed with garlic and tomato.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: rare
keeps: 1
starch: {side: ci-riz-blanc, dish: {fr: Écrevisses sautées, en: Sautéed river prawns}, alternatives: [ci-attieke-nature, ci-alloco-nature]}
art: {vessel: skillet, plating: beside, base: rice, sauce: chunky red, toppings: [prawn, onion], finish: herbs}
ingredients:
  - 700 g prawns | entières | whole
  - 3 tomato | en dés | diced
  - 1 onion | haché | chopped
  - 4 clove garlic | hachées | chopped
  - 1 red_chilli optional | émincé | sliced
  - 0.5 bunch parsley
  - 3 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Coupez les antennes des crevettes, ôtez le boyau et saisissez-les 3 min dans l’huile très chaude. Réservez.
    en: Trim the feelers off the prawns, devein them and sear in the very hot oil for 3 min. Set aside.
  - fr: Pendant ce temps, faites bouillir le riz 15 min dans de l’eau salée, puis gardez-le égoutté sous un couvercle pour le servir sous les crevettes.
    en: Meanwhile, boil the rice in salted water for 15 min, then keep it drained under a lid to serve beneath the prawns.
    for_starch: true
  - fr: Dans la même poêle, cuisez l’oignon, l’ail, le piment et les tomates 7 min avec du sel.
    en: In the same pan, cook the onion, garlic, chilli and tomatoes with salt for 7 min.
  - fr: Remettez les crevettes 3 min et parsemez de persil haché.
    en: Return the prawns for 3 min and sprinkle with chopped parsley.
