title: {fr: Chakalaka et pap, en: Chakalaka with pap}
summary:
  fr: Ragoût épicé de carottes, de poivrons et de haricots né dans les foyers de mineurs, qui suffit à faire un dîner.
  en: A spicy relish of carrots, peppers and beans, born in miners’ hostels and a supper in its own right.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: za-stywe-pap, dish: {fr: Chakalaka, en: Chakalaka}, alternatives: [za-sliced-bread, za-uphuthu, za-samp, ci-riz-blanc]}
art: {vessel: enamel, plating: beside, base: ball white, sauce: beans orange, toppings: [carrot, pepper green, chilli]}
ingredients:
  - 4 carrot | râpées | grated
  - 1 green_pepper | en dés | diced
  - 1 onion | haché | chopped
  - 2 tomato | râpées | grated
  - 2 green_chilli optional | hachés | chopped
  - 1 tbsp curry_powder
  - 1 tin baked_beans
  - 2 tbsp vegetable_oil
  - 280 g maize_flour for_starch
  - salt
steps:
  - fr: Faites revenir l’oignon, le poivron, les piments et le curry 5 min dans l’huile, puis les carottes et les tomates 10 min.
    en: Fry the onion, green pepper, chillies and curry powder in the oil for 5 min, then the carrots and tomatoes for 10 min.
  - fr: Pendant ce temps, préparez le pap en versant la farine de maïs en pluie dans deux fois son volume d’eau bouillante, sans cesser de battre. Couvrez et laissez 25 min à feu doux.
    en: Meanwhile, make the pap by pouring the maize flour slowly into twice its volume of boiling water, beating all the time. Cover and leave over low heat for 25 min.
    for_starch: true
  - fr: Ajoutez les haricots à la sauce tomate, salez et chauffez 3 min ; la carotte doit garder un peu de croquant.
    en: Add the baked beans, season and heat for 3 min; the carrot should keep a little crunch.
  - fr: Servez chaud ou tiède.
    en: Serve hot or warm.
