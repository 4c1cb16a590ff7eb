title: {fr: Dakouin, en: Dakouin}
summary:
  fr: Gari tourné dans le bouillon du poisson frais, le repas des pêcheurs du Mono au retour des pirogues.
  en: Gari stirred into fresh fish broth, the meal of Mono fishermen when the canoes come in.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 0
art: {vessel: clay, plating: crown, base: mash orange, toppings: [fish, tomato, onion, chilli green]}
ingredients:
  - 900 g tilapia | nettoyés, coupés en deux | cleaned and halved
  - 300 g gari
  - 4 tomato
  - 2 onion
  - 2 clove garlic
  - 2 green_chilli optional
  - 2 tbsp palm_oil
  - 1 l water | chaude | hot
  - salt
steps:
  - fr: Écrasez les tomates, l’ail et la moitié des oignons. Faites-les bouillir 6 min dans l’eau avec l’huile de palme et du sel.
    en: Crush the tomatoes, garlic and half the onions. Boil them in the water for 6 min with the palm oil and salt.
  - fr: Ajoutez le tilapia, les piments et le reste des oignons en rondelles et pochez 12 min.
    en: Add the tilapia, chillies and remaining onions in rings and poach for 12 min.
  - fr: Retirez le poisson avec un quart du bouillon. Versez le gari dans ce qui reste et tournez 4 min à feu doux, jusqu’à obtenir une pâte moelleuse.
    en: Take out the fish with a quarter of the broth. Pour the gari into what remains and stir over low heat for 4 min, to a soft dough.
  - fr: Couchez le poisson sur la pâte et arrosez du bouillon réservé.
    en: Lay the fish on the dough and moisten with the reserved broth.
