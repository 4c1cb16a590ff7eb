title: {fr: Feijoada cap-verdienne, en: Cape Verdean feijoada}
summary:
  fr: Des haricots mijotés avec un peu de saucisse, du chou et des carottes, servis à midi avec du riz. Ceux en boîte évitent le trempage.
  en: Beans stewed with a little sausage, greens and carrots, served with rice at midday. Tinned ones save the soaking.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Feijoada cap-verdienne, en: Cape Verdean feijoada}, alternatives: [cv-xerem-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: beans brown, toppings: [sausage, carrot, leaves]}
ingredients:
  - 2 tin tinned_kidney_beans | rincés | rinsed
  - 130 g chorizo | ou linguiça, en rondelles | or linguiça, sliced
  - 1 tbsp olive_oil
  - 1 onion | haché | chopped
  - 3 clove garlic | haché | chopped
  - 2 tomato | concassées | chopped
  - 1 bay_leaf
  - 2 carrot | en rondelles | sliced
  - 150 g kale | déchiré | torn
  - 500 ml water | pour le ragoût | for the stew
  - 300 g rice for_starch
  - salt
steps:
  - fr: Faites rendre son gras au chorizo 3 min dans l’huile d’olive. Ajoutez l’oignon, l’ail, les tomates et le laurier et laissez fondre 7 min.
    en: Let the chorizo release its fat in the olive oil for 3 min. Add the onion, garlic, tomatoes and bay leaf and soften for 7 min.
  - fr: Ajoutez les haricots rouges, les carottes, le chou kale et l’eau. Laissez mijoter 25 min à demi couvert.
    en: Add the kidney beans, carrots, kale and water. Simmer half covered for 25 min.
  - fr: Pendant ce temps, plongez le riz 12 min dans l’eau bouillante salée, puis égouttez-le.
    en: Meanwhile, drop the rice into boiling salted water for 12 min, then drain it.
    for_starch: true
  - fr: Écrasez une louche de haricots contre la paroi pour lier le jus, goûtez et salez.
    en: Crush a ladleful of beans against the side to thicken the juices, taste and add salt.
