title: {fr: Dama de poulet, en: Chicken dama}
aliases: [damat dajaj, دمعة دجاج]
summary:
  fr: Poulet dans une sauce épaisse d’oignons et de tomate, à la cardamome, souvent préparé le vendredi.
  en: Chicken in a thick onion and tomato gravy with cardamom, often cooked on Fridays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
occasions: [friday]
keeps: 3
freezes: true
goes_with: [sd-salata-aswad]
starch: {side: eg-pain-baladi, dish: {fr: Dama de poulet, en: Chicken dama}, alternatives: [sd-gurasa, eg-roz-abyad]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: onion red orange, toppings: [drumstick]}
ingredients:
  - 900 g chicken | en morceaux | in pieces
  - 4 onion | hachés fin | finely chopped
  - 3 tbsp vegetable_oil
  - 3 tomato | mixées | blended
  - 2 tbsp tomato_paste
  - 1 green_pepper | en dés | diced
  - 0.5 tsp cardamom | moulue | ground
  - 0.5 tsp cinnamon
  - 4 clove garlic | pilées | crushed
  - 300 ml water
  - 5 pita for_starch
  - salt
steps:
  - fr: Dorez le poulet 8 min dans l’huile et posez-le sur une assiette.
    en: Brown the chicken in the oil for 8 min and move it to a plate.
  - fr: Laissez les oignons fondre 15 min dans le même gras, à couvert, puis écrasez-les à la cuillère.
    en: Let the onions soften in the same fat for 15 min, covered, then crush them with the spoon.
  - fr: Ajoutez les tomates, le concentré de tomate, le poivron, l’eau et du sel. Remettez le poulet et cuisez 30 min à feu doux, jusqu’à ce qu’il ne soit plus rosé à l’os.
    en: Add the tomatoes, tomato purée, green pepper, water and salt. Return the chicken and cook gently for 30 min, until no longer pink at the bone.
  - fr: Parfumez d’ail, de cardamome et de cannelle, et laissez la sauce se resserrer 5 min à découvert.
    en: Flavour with the garlic, cardamom and cinnamon, and let the gravy thicken for 5 min uncovered.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
