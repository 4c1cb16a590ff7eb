title: {fr: Frittata d’Asmara, en: Asmara frittata}
aliases: [fritata]
summary:
  fr: Omelette plate au poivron et à l’oignon, commandée le matin dans les vieux cafés de la capitale.
  en: A flat omelette with sweet pepper and onion, ordered in the morning in the capital’s old cafés.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [et-shai]
art: {vessel: skillet, plating: pool, base: omelette, toppings: [pepper green, tomato]}
ingredients:
  - 1 onion | en dés | diced
  - 1 green_pepper | en dés | diced
  - 1 tbsp olive_oil
  - 1 tomato | épépinée, en dés | deseeded and diced
  - 6 egg
  - 1 pinch berbere optional
  - 4 bread_roll
  - 0.5 tsp salt
steps:
  - fr: Faites tomber l’oignon et le poivron vert 5 min dans l’huile d’olive, puis éparpillez la tomate.
    en: Soften the onion and green pepper in the olive oil for 5 min, then scatter in the tomato.
  - fr: Recouvrez des œufs battus avec le sel et laissez prendre 5 min à feu doux, sans remuer.
    en: Cover with the eggs, beaten with the salt, and let them set over low heat for 5 min, undisturbed.
  - fr: Retournez à l’aide d’une assiette, cuisez 2 min, poudrez de berbéré et servez en parts avec les petits pains.
    en: Flip with the help of a plate, cook for 2 min, dust with the berbere and serve in wedges with the bread rolls.
