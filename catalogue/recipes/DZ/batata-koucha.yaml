title: {fr: Batata koucha au poulet, en: Batata koucha with chicken}
aliases: [batata fel koucha, بطاطا كوشة]
summary:
  fr: Le plat de poulet et de pommes de terre que l’on portait autrefois au four du boulanger pour le déjeuner.
  en: The tray of chicken and potatoes that used to be carried to the baker’s oven for lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
keeps: 3
goes_with: [dz-zroudia-mchermla]
art: {vessel: enamel, plating: crown, base: tubers orange, toppings: [drumstick, tomato, onion]}
ingredients:
  - 750 g chicken_thigh
  - 1 kg potato | en quartiers | in wedges
  - 1 onion | en anneaux | in rings
  - 2 tomato | en tranches | sliced
  - 4 clove garlic | écrasées | crushed
  - 2 tsp ras_el_hanout
  - 1 tsp thyme
  - 2 tbsp vegetable_oil
  - 250 ml water
  - salt
steps:
  - fr: Dans un plat à four, enduisez poulet et pommes de terre d’huile, d’ail, de ras el-hanout, de thym et de sel.
    en: In a roasting tin, coat the chicken and potatoes with the oil, garlic, ras el hanout, thyme and salt.
  - fr: Intercalez l’oignon et les tomates, versez l’eau sur le côté et fermez avec du papier d’aluminium.
    en: Tuck in the onion and tomatoes, pour the water down the side and seal with foil.
  - fr: Faites cuire 40 min à 200 °C.
    en: Cook at 200 °C for 40 min.
  - fr: Découvrez et laissez rôtir 25 min en arrosant une fois, jusqu’à obtenir une peau dorée et un jus clair à l’os.
    en: Uncover and roast for 25 min, basting once, until the skin is golden and the juices run clear at the bone.
