title: {fr: Kari koko zourit, en: Octopus coconut curry}
aliases: [kari zourit, cari de zourite]
summary:
  fr: Poulpe fondant au lait de coco et à la cannelle, le cari des dimanches seychellois.
  en: Tender octopus in coconut milk and cinnamon, the Seychellois Sunday curry.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
keeps: 2
freezes: true
goes_with: [sc-satini-papay]
starch: {side: tz-wali-mweupe, dish: {fr: Kari koko zourit, en: Octopus coconut curry}, alternatives: [st-fruta-pao-cozida]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy gold, toppings: [octopus, aubergine]}
ingredients:
  - 1 kg octopus | nettoyé | cleaned
  - 1 tin coconut_milk
  - 1 aubergine | en cubes | cubed
  - 1 onion | haché | chopped
  - 4 clove garlic | pilé | pounded
  - 20 g ginger | pilé | pounded
  - 1.5 tbsp curry_powder
  - 1 cinnamon_stick
  - 2 sprig curry_leaves
  - 1 tbsp vegetable_oil
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites frémir le poulpe 55 min dans de l’eau, jusqu’à ce qu’une fourchette entre dans le haut des bras. Coupez-le en tronçons.
    en: Simmer the octopus in water for 55 min, until a fork enters the top of the arms. Cut it into lengths.
  - fr: Faites revenir l’oignon, l’ail et le gingembre 5 min dans l’huile, puis le curry, la cannelle et les feuilles de curry 1 min.
    en: Fry the onion, garlic and ginger in the oil for 5 min, then the curry powder, cinnamon and curry leaves for 1 min.
  - fr: Ajoutez le poulpe, l’aubergine et le lait de coco. Laissez mijoter 25 min, le temps que l’aubergine fonde dans la sauce, et salez.
    en: Add the octopus, aubergine and coconut milk. Simmer for 25 min, while the aubergine melts into the sauce, and season.
  - fr: Pendant ce temps, cuisez le riz 12 min à grande eau salée, égouttez-le et laissez-le sécher à couvert avant de le servir avec le cari.
    en: Meanwhile, boil the rice in plenty of salted water for 12 min, drain and let it dry under a lid before serving with the curry.
    for_starch: true
