title: {fr: Ingokho, en: Ingokho}
aliases: [ingoho, kuku kienyeji]
summary:
  fr: Poulet fermier passé à la flamme puis mijoté, que les Luhya réservent à l’invité d’honneur.
  en: Free-range chicken singed over the fire, then stewed, which the Luhya keep for the guest of honour.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
frequency: regional
occasions: [christmas, ceremony]
keeps: 3
freezes: true
goes_with: [ke-terere]
starch: {side: ke-ugali, dish: {fr: Ingokho, en: Ingokho}, alternatives: [ke-ugali-wa-wimbi, ke-chapati-nature]}
art: {vessel: calabash, plating: beside, base: ball, sauce: clear caramel, toppings: [drumstick brown]}
ingredients:
  - 1.2 kg chicken | fermier, ouvert à plat | free-range, spatchcocked
  - 500 ml water
  - 900 ml water for_starch | pour l’ugali | for the ugali
  - 1 pinch bicarbonate | à la place du sel de cendre | in place of ash lye
  - 1 tbsp vegetable_oil
  - 5 spring_onion | émincés | sliced
  - 2 tomato | hachées | chopped
  - 360 g maize_flour for_starch
  - salt
steps:
  - fr: Faites fumer le poulet 20 min au-dessus des braises, ou sous le gril, pour sécher et brunir la peau. Découpez-le.
    en: Smoke the chicken over embers, or under the grill, for 20 min to dry and brown the skin. Joint it.
  - fr: Cuisez-le 50 min à couvert dans l’eau avec le bicarbonate et du sel, jusqu’à ce qu’il soit tendre et son jus clair.
    en: Cook it, covered, in the water with the bicarbonate and salt for 50 min, until tender and the juices run clear.
  - fr: Faites fondre les oignons verts et les tomates 6 min dans l’huile, versez sur le poulet et laissez frémir 15 min.
    en: Soften the spring onions and tomatoes in the oil for 6 min, pour over the chicken and simmer for 15 min.
  - fr: Pendant ce temps, brassez la farine de maïs dans l’eau bouillante, 15 min, et dressez cet ugali en dôme à côté du poulet.
    en: Meanwhile, stir the maize flour into the boiling water for 15 min, and mound this ugali beside the chicken.
    for_starch: true
