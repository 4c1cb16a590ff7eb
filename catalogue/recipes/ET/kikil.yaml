title: {fr: Kikil, en: Kikil}
aliases: [qiqil, yebeg kikil]
summary:
  fr: Pot-au-feu d’os charnus au curcuma, dont le bouillon se boit ou imbibe l’injera au lendemain des fêtes.
  en: Meaty bones boiled with turmeric, the broth drunk or soaked up with injera the day after a feast.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 130
frequency: sometimes
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Kikil, en: Kikil}, alternatives: [et-injera, et-dabo]}
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [chop, potato, carrot, chilli green]}
ingredients:
  - 800 g beef_on_bone | jarret | shin
  - 1.8 l water
  - 1 onion | haché | chopped
  - 4 clove garlic
  - 0.5 tsp turmeric
  - 2 potato
  - 2 carrot
  - 1 sprig rosemary
  - 2 green_chilli optional
  - 3 injera for_starch
  - salt
steps:
  - fr: Mettez le bœuf dans l’eau froide, portez à ébullition et écumez avec soin.
    en: Start the beef in the cold water, bring to the boil and skim carefully.
  - fr: Ajoutez l’oignon, l’ail écrasé et le curcuma, puis laissez frémir 1 h 30 à demi couvert.
    en: Add the onion, crushed garlic and turmeric, then simmer half covered for 1 h 30.
  - fr: Mettez les pommes de terre et les carottes en gros morceaux, le romarin, les piments verts et du sel ; comptez 25 min.
    en: Put in the potatoes and carrots in big pieces, the rosemary, green chillies and salt; allow 25 min.
  - fr: Servez en bols profonds.
    en: Serve in deep bowls.
  - fr: Chacun émiette son injera dans le bol.
    en: Everyone crumbles injera into their bowl.
    for_starch: true
