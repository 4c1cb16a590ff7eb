title: {fr: Bica grelhada, en: Bica grelhada}
summary:
  fr: Dorade au charbon arrosée d’une sauce chaude au citron, avec du manioc, le dîner des gargotes de Bissau.
  en: Charcoal-grilled bream doused in a hot lemon sauce, with cassava, dinner at Bissau’s small eateries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: beside, base: tubers cream, sauce: onion yellow, toppings: [fish, lime yellow]}
ingredients:
  - 800 g cassava
  - 1.2 kg sea_bream | écaillées et vidées | scaled and gutted
  - 2 onion | hachés | chopped
  - 3 clove garlic | haché | chopped
  - 2 bird_chilli optional | hachés | chopped
  - 2 tbsp olive_oil
  - 2 lemon
  - salt
steps:
  - fr: Épluchez le manioc, enlevez la fibre du cœur et cuisez-le 30 min dans l’eau bouillante, que vous jetez ensuite.
    en: Peel the cassava, take out the core and cook it for 30 min in boiling water, which you then throw away.
  - fr: Pendant ce temps, salez généreusement les dorades et grillez-les 7 min par face sur des braises ou sous le gril, jusqu’à ce que la chair quitte l’arête.
    en: Meanwhile, salt the bream generously and cook over embers or under the grill for 7 min a side, until the flesh leaves the bone.
  - fr: Chauffez les oignons, l’ail et les piments 4 min dans l’huile d’olive et le jus des citrons ; ils doivent rester croquants.
    en: Heat the onions, garlic and chillies in the olive oil and lemon juice for 4 min; they should stay crunchy.
  - fr: Versez sur le poisson et le manioc.
    en: Pour over the fish and cassava.
