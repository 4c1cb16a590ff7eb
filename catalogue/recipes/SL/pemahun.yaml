title: {fr: Pemahun, en: Pemahun}
aliases: [pemahu, peh-mahui]
summary:
  fr: Feuilles de patate et poisson séché cuits à la vapeur du riz, un plat mendé que l’on prend surtout le matin.
  en: Sweet potato leaves and dried fish cooked in the steam of the rice, a Mende dish eaten mostly in the morning.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 40
frequency: regional
keeps: 1
art: {vessel: calabash, plating: crown, base: rice gold, toppings: [leaves, small_fish, chilli]}
ingredients:
  - 320 g rice
  - 300 g sweet_potato_leaves | ciselées | shredded
  - 60 g dried_small_fish | rincés | rinsed
  - 1 tbsp soumbala | kenda | kenda
  - 1 onion | émincé | sliced
  - 3 bird_chilli optional
  - 3 tbsp palm_oil
  - 700 ml water
  - salt
steps:
  - fr: Faites bouillir le riz dans l’eau 8 min, jusqu’à ce que des cratères se forment.
    en: Boil the rice in the water for 8 min, until craters form.
  - fr: Étalez dessus les feuilles de patate, l’oignon, les piments, les petits poissons séchés et le soumbala. Couvrez et laissez cuire 17 min à feu doux.
    en: Spread the sweet potato leaves, onion, chillies, small dried fish and locust beans over it. Cover and cook for 17 min on low.
  - fr: Prélevez cette garniture et écrasez-la avec du sel.
    en: Scoop off this topping and mash it with salt.
  - fr: Arrosez le riz d’huile de palme et remettez les feuilles au sommet.
    en: Drizzle the rice with the palm oil and put the leaves back on top.
