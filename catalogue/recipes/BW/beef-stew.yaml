title: {fr: Ragoût de bœuf et phaletshe, en: Beef stew with phaletshe}
aliases: [nama ya kgomo]
summary:
  fr: Le bœuf du pays, bouilli puis revenu avec oignon et tomate, sur la pâte de maïs de midi.
  en: The country’s beef, boiled and then fried with onion and tomato, on the midday maize pap.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
starch: {side: za-stywe-pap, dish: {fr: Ragoût de bœuf, en: Beef stew}, alternatives: [bw-bogobe, ci-riz-blanc, za-samp, za-ujeqe]}
art: {vessel: clay, plating: beside, base: mash white, sauce: chunky brown, toppings: [meat]}
ingredients:
  - 850 g beef_on_bone | en morceaux | in pieces
  - 800 ml water
  - 1 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 3 tomato | hachées | chopped
  - 340 g maize_flour for_starch
  - salt
steps:
  - fr: Laissez le bœuf cuire 1 h 30 dans l’eau avec du sel, jusqu’à ce qu’il soit tendre et la marmite presque à sec.
    en: Let the beef cook in the water with salt for 1 h 30, until it is tender and the pot almost dry.
  - fr: Ajoutez l’huile, l’oignon et le poivron et faites rissoler 8 min.
    en: Add the oil, onion and green pepper and fry for 8 min.
  - fr: Ajoutez les tomates et une louche d’eau chaude, puis laissez la sauce brunir 20 min à petit feu.
    en: Add the tomatoes and a ladle of hot water, then let the gravy darken on a low flame for 20 min.
  - fr: Pendant ce temps, faites le phaletshe en fouettant la farine de maïs dans deux fois son volume d’eau bouillante ; couvrez-le 20 min.
    en: Meanwhile, make the phaletshe by whisking the maize flour into twice its volume of boiling water; cover it for 20 min.
    for_starch: true
