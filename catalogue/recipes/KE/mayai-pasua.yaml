title: {fr: Mayai pasua, en: Mayai pasua}
summary:
  fr: Œufs durs fendus et farcis de tomate pimentée, avalés debout devant le chariot du vendeur.
  en: Boiled eggs split and stuffed with chilli tomato, eaten standing at the vendor’s trolley.
type: snack
meals: [breakfast]
servings: 4
minutes: 20
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: pile, toppings: [egg, tomato, onion purple], finish: herbs}
ingredients:
  - 8 egg
  - 2 tomato
  - 0.5 red_onion
  - 1 bird_chilli optional
  - 0.5 lime
  - salt
steps:
  - fr: Cuisez les œufs 10 min, passez-les sous le robinet et écalez-les encore tièdes.
    en: Boil the eggs for 10 min, run them under the tap and shell while still warm.
  - fr: Taillez les tomates, l’oignon et le piment oiseau en dés minuscules et mouillez du jus du citron vert.
    en: Cut the tomatoes, onion and bird’s eye chilli into tiny dice and moisten with the lime juice.
  - fr: Ouvrez chaque œuf en long sans séparer les moitiés, salez et faites déborder de garniture.
    en: Open each egg lengthways without parting the halves, salt it and fill to overflowing.
