title: {fr: Gonja à la vapeur, en: Steamed gonja}
aliases: [gonja]
summary:
  fr: Plantains mûrs étuvés dans leur peau, mangés avec des arachides à l’heure du thé.
  en: Ripe plantains steamed in their skins, eaten with peanuts at teatime.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
goes_with: [ke-chai]
art: {vessel: leaf, plating: pile, toppings: [whole_plantain yellow, peanut]}
ingredients:
  - 4 ripe_plantain
  - 1 banana_leaf
  - 70 g roasted_peanuts
steps:
  - fr: Épointez les plantains et fendez leur peau sur la longueur.
    en: Top and tail the plantains and slit their skins from end to end.
  - fr: "Enveloppez-les dans la feuille de bananier, posez-les au-dessus d’une eau frémissante, et laissez cuire à couvert 25 min : la chair gonfle et fonce."
    en: Tuck them into the banana leaf over simmering water and cook, covered, for 25 min, until the flesh swells and deepens in colour.
  - fr: Pelez et servez avec une poignée d’arachides grillées.
    en: Peel and serve with a handful of the roasted peanuts.
