title: {fr: Monyo et akassa, en: Monyo with akassa}
aliases: [moyo, akassa, guï]
summary:
  fr: Poisson grillé sous une sauce de tomate et d’oignon à peine chauffée, avec la pâte acidulée des midis de Cotonou.
  en: Grilled fish under barely warmed tomato and onion, with the tangy maize paste of Cotonou lunchtimes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 1
starch: {side: bj-akassa-nature, dish: {fr: Monyo au poisson, en: Fish with monyo}, alternatives: [ng-eba, tg-ablo]}
art: {vessel: clay, plating: beside, base: ball white, sauce: chunky red, toppings: [fish, onion, chilli green]}
ingredients:
  - 450 g fermented_maize_starch for_starch
  - 1.1 l water for_starch
  - 900 g sea_bream | écaillées et vidées | scaled and gutted
  - 5 tomato
  - 2 red_onion
  - 2 green_chilli optional
  - 1 lime
  - 2 tbsp vegetable_oil
  - salt
steps:
  - fr: Diluez l’amidon de maïs fermenté dans l’eau et cuisez-le 15 min en battant à la spatule, jusqu’à ce qu’il soit épais et nacré. Versez dans des bols mouillés et laissez figer 35 min, le temps de préparer le poisson.
    en: Thin the fermented maize starch with the water and cook for 15 min, beating with a paddle, until thick and pearly. Pour into wet bowls and leave to set for 35 min while you prepare the fish.
    for_starch: true
  - fr: Incisez les dorades, salez-les, badigeonnez-les de la moitié de l’huile et grillez-les 8 min par face.
    en: Score the sea bream, salt them, brush with half the oil and grill for 8 min a side.
  - fr: Coupez les tomates en dés, les oignons et les piments en fines lamelles. Tiédissez-les 3 min dans le reste d’huile, salez et pressez-y le citron vert.
    en: Dice the tomatoes and finely slice the onions and chillies. Warm them in the remaining oil for 3 min, season and squeeze in the lime.
  - fr: Couvrez le poisson de ce monyo.
    en: Cover the fish with this monyo.
  - fr: Démoulez l’akassa à côté du poisson.
    en: Unmould the akassa beside the fish.
    for_starch: true
