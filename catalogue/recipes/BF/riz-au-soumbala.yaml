title: {fr: Riz au soumbala et au poulet, en: Soumbala rice with chicken}
aliases: [moui kolgo, riz soumbala]
summary:
  fr: Riz bruni par le néré fermenté, sans tomate, dont le parfum annonce de loin un repas de fête.
  en: Rice browned with fermented locust beans, without tomato, whose smell announces a feast from afar.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
festive: true
frequency: everyday
occasions: [ceremony]
keeps: 1
goes_with: [bf-zoom-koom]
art: {vessel: clay, plating: crown, base: rice brown, toppings: [drumstick, onion, chilli]}
ingredients:
  - 400 g parboiled_rice
  - 800 g chicken | en morceaux | in pieces
  - 50 g soumbala
  - 2 onion | hachés | chopped
  - 4 spring_onion
  - 3 clove garlic
  - 2 green_chilli optional
  - 3 tbsp vegetable_oil
  - 880 ml water
  - salt
steps:
  - fr: Pilez la moitié du soumbala avec l’ail ; rincez l’autre moitié et laissez-la en grains.
    en: Pound half the locust beans with the garlic; rinse the other half and leave whole.
  - fr: Faites colorer le poulet et les oignons 12 min dans l’huile. Ajoutez la pâte pilée, l’eau et du sel et cuisez 20 min à couvert, à feu doux.
    en: Brown the chicken and onions in the oil for 12 min. Add the pounded paste, water and salt and cook, covered, for 20 min on low.
  - fr: Versez le riz, les grains de soumbala et les piments entiers. Couvrez et laissez cuire 25 min à feu doux, jusqu’à ce que le riz soit sec et le jus du poulet clair.
    en: Pour in the rice, whole locust beans and whole chillies. Cook, covered, for 25 min on low, until the rice is dry and the chicken juices run clear.
  - fr: Mêlez-y les oignons verts ciselés et laissez-les ramollir 3 min sous le couvercle.
    en: Fold in the sliced spring onions and let them wilt under the lid for 3 min.
