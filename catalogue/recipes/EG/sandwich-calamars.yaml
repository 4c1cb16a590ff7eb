title: {fr: Sandwich de calamars frits, en: Fried squid sandwich}
aliases: [sandwich sobeit, sandwich calamari, ساندوتش سبيط, كاليماري مقلي]
summary:
  fr: Anneaux de calamar croustillants dans un petit pain tendre, achetés tard le soir aux comptoirs de friture.
  en: Crisp squid rings in a soft roll, bought late in the evening from fry counters.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: rare
keeps: 0
art: {vessel: board, plating: pile, toppings: [sandwich, ring gold, lime]}
ingredients:
  - 500 g squid | achetés en anneaux | bought as rings
  - 90 g wheat_flour
  - 3 clove garlic
  - 2 tsp ground_coriander
  - 1 lime
  - 600 ml vegetable_oil for_frying
  - 3 tbsp mayonnaise
  - 2 tomato
  - 4 bread_roll | longs | long
  - 0.5 tsp salt
steps:
  - fr: Épongez les calamars et mélangez-les avec l’ail râpé, la coriandre moulue et le sel.
    en: Pat the squid dry and mix it with the grated garlic, ground coriander and salt.
  - fr: Pendant que l’huile monte à 185 °C dans une casserole haute, fendez les petits pains, tartinez-les de mayonnaise et garnissez-les de tomates en rondelles.
    en: While the oil climbs to 185 °C in a tall pan, split the rolls, spread them with the mayonnaise and line them with sliced tomatoes.
  - fr: Secouez les anneaux dans la farine, puis dans une passoire. Plongez-les dans la friture, 2 min par fournée, juste le temps de blondir.
    en: Shake the rings in the flour, then in a sieve. Drop them into the oil for 2 min per batch, just until pale gold.
  - fr: Égouttez, pressez le citron vert dessus et remplissez les pains sans attendre.
    en: Drain, squeeze the lime over and fill the rolls straight away.
