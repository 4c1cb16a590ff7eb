pot_burnt:
  questions:
    - Nettoyer une marmite brûlée
    - Récupérer une casserole brûlée
    - Casserole noircie
    - Get the crust off the pot
    - Ravoir la marmite
    - Récupérer le fond tout noir
    - Sugar is cemented on my pan
    - How do I clean the pot?
  fr: Couvrez le fond d’eau avec 2 cuillerées de bicarbonate, faites bouillir 10 min et laissez tremper. Grattez ensuite avec une spatule en bois.
  en: Cover the bottom with water and 2 spoonfuls of bicarbonate of soda, boil for 10 min and leave to soak. Then scrape with a wooden spatula.

pressure_cooker_use:
  questions:
    - Comment utiliser une cocotte-minute ?
    - Is a pressure cooker safe?
    - How do I use a pressure cooker?
    - Ouvrir la cocotte-minute
    - How full can I fill a pressure cooker?
    - Boucher la soupape
  fr: Mettez au moins 250 ml d’eau, remplissez aux deux tiers au plus, à moitié pour les légumes secs, et vérifiez la soupape. N’ouvrez jamais avant que la pression soit tombée.
  en: Add at least 250 ml of water, fill it no more than two-thirds, or half for pulses, and check the valve. Never open it before the pressure has dropped.

pressure_cooker_times:
  questions:
    - Temps de cuisson en cocotte-minute
    - How long for beans in a pressure cooker?
    - Combien de temps la viande en cocotte ?
    - Beans in a pressure cooker
  fr: "Une fois sous pression : 10 min pour le poulet, 15 pour le niébé, 25 pour les haricots trempés, 35 pour le bœuf ou la chèvre."
  en: "Once at pressure: 10 min for chicken, 15 for black-eyed peas, 25 for soaked beans, 35 for beef or goat."

tagine_pot:
  questions:
    - Préparer un tajine neuf
    - Season a new tagine
    - Marmite en terre
    - Clay pot
    - Tajine en terre cuite
    - Utiliser un canari
    - Season a tagine
    - Tajine neuf, première utilisation
    - Ma gargoulette est neuve
    - Cure a new clay pot
  fr: Faites tremper le plat une nuit, séchez-le, huilez-le et chauffez-le 2 h à 150 °C, départ à froid. Cuisez ensuite à feu doux, sans choc thermique. Choisissez une poterie alimentaire, sans plomb.
  en: Soak the pot overnight, dry it, oil it and heat it for 2 h at 150 °C from a cold start. Then cook on low heat, with no sudden temperature change. Choose food-safe, lead-free pottery.

cast_iron:
  questions:
    - Culotter une poêle
    - Season a cast iron pan
    - Marmite en fonte rouillée
    - Rusty pan
    - Cast iron
    - Season a new potjie pot
    - Season a new iron pan
    - It is rusty inside
  fr: Frottez la rouille, séchez sur le feu, passez une très fine couche d’huile et chauffez 1 h à 230 °C. Ne la laissez jamais tremper.
  en: Scrub off any rust, dry it over heat, wipe on a very thin coat of oil and bake for 1 h at 230 °C. Never leave it to soak.

aluminium_pot:
  questions:
    - Marmite en aluminium
    - Are aluminium pots safe?
    - Ma marmite en alu a changé de couleur
    - Tomato stew in aluminium
  fr: Les marmites artisanales en métal de récupération peuvent libérer du plomb. Préférez l’inox ou un fabricant contrôlé, et n’y laissez pas séjourner de sauce acide.
  en: Artisanal pots cast from scrap metal can release lead. Prefer stainless steel or a certified maker, and don’t leave acidic sauces standing in them.

nonstick_pan:
  questions:
    - Poêle antiadhésive
    - Scratched non stick pan
    - Poêle rayée
    - Teflon
    - Ma tefal est rayée
    - My non stick pan is peeling
  fr: Cuisez à feu moyen, jamais à vide, avec des ustensiles en bois. Remplacez-la quand le revêtement s’écaille.
  en: Use medium heat, never heat it empty, and use wooden utensils. Replace it when the coating flakes.

pot_choose:
  questions:
    - Quelle marmite choisir ?
    - Best pot for rice
  fr: Prenez un fond épais et un couvercle qui ferme bien. Une marmite de 5 litres suffit pour 4 à 6 personnes ; large, elle cuit le riz plus également.
  en: Choose a heavy base and a tight lid. A 5 litre pot is enough for 4 to 6 people; a wide one cooks rice more evenly.

knife_sharpen:
  questions:
    - Comment aiguiser un couteau ?
    - Sharpen a knife on a stone
  fr: Passez la lame sur une pierre mouillée, inclinée à 20 degrés environ, une dizaine de fois par face. Lavez-la et séchez-la aussitôt.
  en: Draw the blade over a wet stone at an angle of about 20 degrees, some ten times a side. Wash and dry it straight away.

knife_choose:
  questions:
    - Quel couteau choisir ?
    - Ustensiles indispensables
    - Essential kitchen tools
    - Le minimum d’ustensiles
  fr: Un couteau de chef de 20 cm, un petit couteau, une planche, une marmite épaisse, une poêle, une passoire et une spatule en bois font presque tout.
  en: A 20 cm chef’s knife, a small knife, a board, a heavy pot, a frying pan, a sieve and a wooden spoon do nearly everything.

mortar_care:
  questions:
    - Nettoyer un mortier
    - Préparer un mortier neuf
    - New mortar
    - My mortar cracks
    - Season a mortar
  fr: Pilez du riz cru dans un mortier neuf jusqu’à ce qu’il ressorte propre. Lavez sans laisser tremper, séchez à l’ombre et huilez le bois de temps en temps.
  en: Pound raw rice in a new mortar until it comes out clean. Wash it without soaking, dry it in the shade and oil the wood now and then.

board_care:
  questions:
    - Nettoyer une planche
    - Clean a chopping board
    - Odeur sur la planche en bois
  fr: Lavez à l’eau chaude et au savon, rincez et séchez debout. Remplacez le bois fendu ou très entaillé.
  en: Wash it with hot water and soap, rinse it and dry it upright. Replace wood that is split or deeply scored.

no_blender:
  questions:
    - Je n’ai pas de mixeur
    - Grind without a blender
    - Blend tomatoes without a blender
    - Grate tomatoes instead of blending
  fr: Râpez les légumes, ou pilez-les au mortier avec un peu de gros sel. Vous pouvez aussi les cuire d’abord et les écraser à travers une passoire.
  en: Grate the vegetables, or pound them in a mortar with a little coarse salt. You can also cook them first and press them through a sieve.

blender_care:
  questions:
    - Nettoyer le mixeur
    - My blender smells
    - Mixer une soupe chaude
    - Hot soup in a blender
  fr: "Pour le laver, faites-le tourner avec de l’eau tiède savonneuse. Laissez tiédir les liquides chauds et ne remplissez qu’au tiers : la vapeur peut faire sauter le couvercle."
  en: "To clean it, run it with warm soapy water. Let hot liquids cool a little and fill it only a third: steam can blow the lid off."

no_steamer:
  questions:
    - Cuire à la vapeur sans couscoussier
    - Steam without a steamer
    - Je n’ai pas de couscoussier
    - Comment cuire à la vapeur ?
  fr: Posez une passoire en métal sur une marmite d’eau frémissante, sans qu’elle touche l’eau, et couvrez. Un linge fin retient les petits grains.
  en: Set a metal colander over a pot of simmering water, clear of the water, and cover it. A thin cloth holds small grains.

no_oven:
  questions:
    - Faire un gâteau sans four
    - Bake bread without an oven
    - Gâteau à la marmite
    - How to bake without an oven
    - Bake on charcoal
    - Du sable ou du sel pour faire four
  fr: Préchauffez 10 min une grande marmite épaisse, sans revêtement, avec un support au fond. Posez-y le moule, couvrez et cuisez à feu doux 40 à 50 min.
  en: Preheat a large, heavy, uncoated pot for 10 min with a stand in the bottom. Set the tin on it, cover and cook on low heat for 40 to 50 min.

no_grill:
  questions:
    - Braiser sans charbon
    - Suya in the oven
    - Griller au four
  fr: Placez les morceaux sur une grille en haut du four, à 220 °C, retournez-les une fois et finissez 3 min sous le gril.
  en: Put the pieces on a rack high in the oven at 220 °C, turn them once and finish for 3 min under the grill.

air_fryer:
  questions:
    - Comment utiliser un air fryer ?
    - Air fryer time
    - Air fryer temperature
    - How do I use an air fryer?
    - Preheat an air fryer
  fr: Par rapport au four, baissez de 20 °C et vérifiez aux trois quarts du temps. Huilez légèrement, en une seule couche. Les pâtes liquides n’y tiennent pas.
  en: Compared with an oven, go 20 °C lower and check at three-quarters of the time. Oil lightly and keep to one layer. Wet batters don’t hold in it.

microwave:
  questions:
    - Réchauffer au micro-ondes
    - Aluminium au micro-ondes
  fr: Prenez du verre ou de la céramique, jamais de métal ni d’œuf en coquille. Couvrez, remuez à mi-temps et vérifiez que le centre est brûlant.
  en: Use glass or ceramic, never metal or an egg in its shell. Cover, stir halfway and check that the centre is piping hot.

rice_cooker:
  questions:
    - Cuiseur à riz
    - Jollof in a rice cooker
    - How do I use a rice cooker?
    - Un rice cooker, ça vaut le coup ?
    - My rice cooker burns the bottom
  fr: Mettez un peu moins d’eau qu’à la marmite. Pour un riz en sauce, faites d’abord revenir la base à part. Laissez reposer 10 min avant d’ouvrir.
  en: Use a little less water than in a pot. For rice cooked in sauce, fry the base separately first. Rest it for 10 min before opening.

slow_cooker:
  questions:
    - Slow cooker
    - Mijoteuse
  fr: Réduisez le liquide d’un tiers et comptez 4 h à forte puissance ou 8 h à faible. N’y mettez ni surgelés, ni haricots secs qui n’ont pas d’abord bouilli 10 min.
  en: Cut the liquid by a third and allow 4 h on high or 8 h on low. Put in nothing frozen, and no dried beans that have not first boiled for 10 min.

charcoal_light:
  questions:
    - Allumer le charbon
    - How do I light charcoal?
    - Light the jiko
    - Faire prendre le charbon
    - Mon charbon est mouillé
    - Allumer un barbecue
    - Le charbon ne prend pas
  fr: Dehors, montez le charbon en pyramide sur du papier et du petit bois, allumez et attendez 20 min qu’il grise. Jamais d’essence, d’alcool ni de plastique.
  en: Outdoors, pile the charcoal over paper and kindling, light it and wait 20 min for it to turn grey. Never use petrol, spirits or plastic.

save_gas:
  questions:
    - Économiser le gaz
    - How do I save gas?
  fr: Couvrez les marmites, gardez la flamme sous le fond et baissez dès l’ébullition. Le trempage et la cocotte-minute raccourcissent les longues cuissons.
  en: Put lids on pots, keep the flame under the base and turn it down once boiling. Soaking and a pressure cooker shorten long cooking.

gas_flame:
  questions:
    - Flamme jaune
    - Yellow flame
    - Le gaz noircit mes marmites
    - The flame is orange
  fr: "La flamme doit être bleue. Éteignez, laissez refroidir et nettoyez le brûleur. Si elle reste jaune, aérez et faites-le réviser : il peut dégager du monoxyde de carbone."
  en: "The flame should be blue. Turn it off, let it cool and clean the burner. If it stays yellow, ventilate and have it serviced: it may give off carbon monoxide."

stains:
  questions:
    - Tache d’huile de palme
    - Palm oil stain
    - Turmeric stain
    - Tache de curcuma
    - Stain on my worktop
    - Tache de sauce sur un vêtement
    - Stew stain on my clothes
  fr: Épongez sans frotter, imprégnez de liquide vaisselle, lavez à l’eau chaude, puis séchez au soleil, qui efface le reste de couleur.
  en: Blot without rubbing, work in dish soap, wash in hot water, then dry in the sun, which fades the remaining colour.

fridge_smell:
  questions:
    - Mon frigo sent mauvais
    - Clean the fridge
    - Fridge smells
  fr: Jetez ce qui est abîmé, lavez les parois à l’eau tiède et au bicarbonate, et enfermez les condiments forts dans des bocaux.
  en: Throw out anything spoiled, wash the inside with warm water and bicarbonate of soda, and keep strong seasonings in jars.
