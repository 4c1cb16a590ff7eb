beans_soak:
  questions:
    - Faut-il tremper les haricots ?
    - How long to soak beans?
    - Do I soak lentils?
  fr: Laissez tremper haricots et pois chiches 8 à 12 h, au frais s’il fait chaud, puis jetez l’eau. Les lentilles et le niébé peuvent s’en passer.
  en: Soak beans and chickpeas for 8 to 12 h, or overnight, in the fridge in hot weather, then discard the water. Lentils and black-eyed peas can go without.

beans_faster:
  questions:
    - Cuire les haricots plus vite
    - I forgot to soak the beans
    - J’ai oublié de tremper les haricots
    - Soften beans quickly
    - Oublié de tremper les pois chiches
    - Does bicarb soften beans?
  fr: Le trempage d’une nuit aide le plus. À défaut, portez à ébullition, couvrez 1 h hors du feu, puis cuisez comme d’habitude dans une eau neuve. La cocotte-minute divise le temps par trois, et une pincée de bicarbonate attendrit.
  en: An overnight soak helps most. Failing that, bring to the boil, cover for 1 h off the heat, then cook as usual in fresh water. A pressure cooker cuts the time to a third, and a pinch of bicarbonate softens them.

beans_time:
  questions:
    - Temps de cuisson des haricots
    - How do I cook beans?
  fr: "Après trempage, faites bouillir fort 10 min, puis laissez frémir : 45 min pour le niébé, 60 à 90 min pour les haricots rouges ou blancs et les pois chiches."
  en: "After soaking, boil hard for 10 min, then simmer: 45 min for black-eyed peas, 60 to 90 min for kidney beans, white beans and chickpeas."

beans_peel:
  questions:
    - Comment éplucher les haricots ?
    - Enlever la peau des haricots
    - Remove the skin from beans
    - Peel beans for akara
  fr: "Trempez-les 10 min, donnez quelques brefs coups de mixeur avec beaucoup d’eau ou frottez-les entre vos mains. Les peaux flottent : videz-les et recommencez."
  en: "Soak them for 10 min, then pulse briefly in a blender with plenty of water or rub them between your palms. The skins float: pour them off and repeat."

beans_gas:
  questions:
    - Les haricots donnent des ballonnements
    - Beans cause gas
    - Lentilles et ballonnements
    - Les haricots ballonnent
  fr: Faites-les tremper longtemps, jetez l’eau, rincez et cuisez jusqu’à ce qu’ils soient très tendres. Commencez par de petites portions.
  en: Give them a long soak, discard the water, rinse and cook until very soft. Start with small portions.
  options:
    - fr: Beaucoup ajoutent du cumin ou du gingembre.
      en: Many cooks add cumin or ginger.

lentils_cook:
  questions:
    - Comment cuire les lentilles ?
    - How long to cook lentils?
  fr: "Rincez-les et cuisez-les sans trempage dans 3 fois leur volume d’eau : 15 min pour les corail, 25 à 30 min pour les vertes ou brunes."
  en: "Rinse them and cook without soaking in 3 times their volume of water: 15 min for red ones, 25 to 30 min for green or brown."

akara_fluffy:
  questions:
    - How do I make akara fluffy?
    - Mes accaras se défont
    - My akara is flat
    - Mes accras ne gonflent pas
  fr: Mixez avec très peu d’eau, puis fouettez la pâte 5 min pour l’aérer. Salez au dernier moment et faites frire dans une huile bien chaude.
  en: Blend with very little water, then whisk the batter for 5 min to fill it with air. Salt at the last moment and fry in properly hot oil.

moin_moin_set:
  questions:
    - My moi moi is watery
    - How long to steam moi moi?
    - Moin moin did not set
    - Moi moi is too soft
    - Mon koki est trop mou
    - Moi moi is not setting
    - Mon koki ne prend pas
  fr: La pâte doit napper la cuillère. Cuisez 45 à 60 min à la vapeur, bien couvert, sans que l’eau entre dans les paquets. Elle se raffermit en tiédissant.
  en: The batter should coat a spoon. Steam it tightly covered for 45 to 60 min, keeping water out of the parcels. It firms up as it cools.

plantain_fry:
  questions:
    - Comment frire le plantain ?
    - Alloco trop gras
    - My plantain soaks up oil
    - Crispy plantain
    - Mon plantain boit l’huile
    - Soggy plantain
    - Plantain absorbe l’huile
  fr: Prenez des plantains mûrs mais encore fermes. Plongez-les par petites quantités dans une huile bien chaude, vers 175 °C, 2 à 3 min par face, puis égouttez. Trop mûrs ou dans une huile tiède, ils la boivent.
  en: Use ripe plantains that are still firm. Fry small batches in properly hot oil, about 175 °C, for 2 to 3 min a side, then drain. Overripe fruit or lukewarm oil makes them greasy.

plantain_oven:
  questions:
    - Plantain au four
    - Plantain in the air fryer
    - Plantain sans huile
    - Bake plantain instead of frying
  fr: Huilez légèrement les tranches de plantain mûr. Comptez 20 min à 200 °C au four, ou 10 à 12 min à 180 °C en friteuse à air, en les retournant une fois.
  en: Lightly oil slices of ripe plantain. Allow 20 min at 200 °C in the oven, or 10 to 12 min at 180 °C in an air fryer, turning once.

plantain_peel:
  questions:
    - Comment éplucher le plantain ?
    - How do I peel plantain?
  fr: Huilez vos mains, coupez les bouts, fendez la peau le long des côtes et soulevez-la avec le pouce. Un bain de 5 min dans l’eau chaude la décolle.
  en: Oil your hands, cut off the ends, slit the skin along the ridges and lift it with your thumb. Soaking for 5 min in hot water loosens it.

plantain_ripen:
  questions:
    - Faire mûrir le plantain
    - Ripen bananas quickly
    - Faire mûrir un avocat
    - Ripen a mango
    - Ripen plantain faster
    - Les faire mûrir s’ils sont verts
    - My avocados are rock hard
    - Les faire mûrir plus vite
  fr: Enfermez les fruits dans un sac en papier avec une banane mûre, dans un coin chaud, pendant 2 à 4 jours. Le frigo arrête le mûrissement.
  en: Close the fruit in a paper bag with a ripe banana, somewhere warm, for 2 to 4 days. The fridge stops ripening.

plantain_boil:
  questions:
    - Combien de temps bouillir le plantain ?
    - How to boil plantain
    - Temps de cuisson du plantain
  fr: Comptez 15 min à l’eau bouillante pour un plantain mûr, 25 à 30 min pour un vert. La pointe du couteau doit entrer sans forcer.
  en: Boil ripe plantain for 15 min and green plantain for 25 to 30 min. A knife tip should slide in easily.

yam_boil:
  questions:
    - Comment cuire l’igname ?
    - How long to boil yam?
    - Temps de cuisson de l’igname
  fr: Épluchez-la épais, coupez-la en tranches et cuisez-la 20 à 25 min à l’eau salée, jusqu’à ce qu’une fourchette entre facilement.
  en: Peel it thickly, slice it and boil it in salted water for 20 to 25 min, until a fork goes in easily.

yam_fry:
  questions:
    - Comment frire l’igname ?
    - Crispy yam
    - Crispy fried sweet potato
  fr: Précuisez les bâtonnets 5 min à l’eau salée, séchez-les bien, puis faites-les frire à 175 °C jusqu’à ce qu’ils dorent.
  en: Parboil the sticks in salted water for 5 min, dry them well, then fry at 175 °C until golden.

yam_itch:
  questions:
    - L’igname gratte les mains
    - Yam makes me itch when peeling
    - Yam itches
    - Le taro démange les mains
    - How do I peel yam?
  fr: Ce sont de fins cristaux d’oxalate, sous la peau. Épluchez avec des gants ou les mains huilées, puis lavez-vous à l’eau fraîche et au savon.
  en: Tiny oxalate crystals under the skin cause it. Peel with gloves or oiled hands, then wash with cool water and soap.

tuber_browning:
  questions:
    - L’igname noircit
    - Peeled potatoes turn brown
    - Le plantain épluché noircit
    - Aubergine turns brown
    - My yam goes brown after peeling
    - Peeled bananas turn black
  fr: "Plongez les morceaux dans l’eau froide dès qu’ils sont épluchés : c’est l’air qui les fait noircir."
  en: "Drop the pieces into cold water as soon as they are peeled: air is what darkens them."
  options:
    - fr: Un filet de citron aide aussi.
      en: A squeeze of lemon helps too.

cassava_cook:
  questions:
    - Comment cuire le manioc ?
    - How long to cook cassava?
    - Comment éplucher le manioc ?
    - Enlever le fil du milieu
  fr: "Prenez du manioc doux. Retirez les deux peaux et la fibre centrale, coupez-le, puis faites-le bouillir au moins 20 min, jusqu’à ce qu’il soit tendre. Cuit à part, son eau se jette. Seul le manioc doux peut cuire dans une sauce ; s’il a un goût amer, ne mangez pas le plat."
  en: "Use sweet cassava. Remove both layers of peel and the woody core, cut it up, then boil it for at least 20 min, until soft. When it is boiled on its own, discard the water. Only sweet cassava may cook in a stew; if it tastes bitter, do not eat the dish."

cassava_leaves_cook:
  questions:
    - Comment cuire les feuilles de manioc ?
    - How long to cook cassava leaves?
    - Les feuilles de manioc sont-elles toxiques ?
    - Raw cassava leaves
    - Faut-il bouillir les feuilles de manioc ?
    - Faut-il couvrir les feuilles de manioc ?
  fr: Crues, elles sont toxiques, car elles libèrent du cyanure. Pilez-les, puis faites-les bouillir à découvert au moins 30 min, même surgelées. Comptez 1 h en tout pour qu’elles soient tendres.
  en: They are toxic raw, because they release cyanide. Pound them, then boil them uncovered for at least 30 min, even if bought frozen. Allow 1 h in all for them to soften.

potato_boil:
  questions:
    - Temps de cuisson des pommes de terre
    - How do I boil potatoes?
  fr: Démarrez à l’eau froide salée et comptez 15 à 20 min d’ébullition en morceaux, ou 30 min entières.
  en: Start in cold salted water and boil for 15 to 20 min in chunks, or 30 min whole.

chips_crisp:
  questions:
    - Des frites croustillantes
    - How do I get crispy chips?
    - Crispy potatoes
    - Mes frites sont molles
    - My chips stick together
  fr: Rincez et séchez les bâtonnets. Cuisez-les 6 min dans l’huile à 150 °C, laissez-les tiédir, puis dorez-les 2 min à 180 °C. Salez à la sortie.
  en: Rinse and dry the sticks. Fry for 6 min in oil at 150 °C, let them cool a little, then brown for 2 min at 180 °C. Salt them as they come out.

okra_less_slime:
  questions:
    - Gombo trop gluant
    - Reduce okra slime
    - Éviter que le gombo soit gluant
    - Comment faire pour que le gombo ne soit pas gluant ?
    - How do I cook okra so it is not slimy?
    - Make okra less slippery
  fr: Séchez-le bien, laissez-le entier ou en gros morceaux et saisissez-le à feu vif avant de mouiller. Remuez peu.
  en: Dry it well, keep it whole or in large pieces and fry it on high heat before adding liquid. Stir very little.
  options:
    - fr: L’acidité de la tomate ou du citron aide aussi.
      en: The acid in tomato or lemon helps too.

okra_more_draw:
  questions:
    - Mon gombo ne file pas
    - My okra soup is not drawing
    - My okro no dey draw
    - Faire filer le gombo
    - How do I make okra draw?
  fr: Hachez-le très fin, ajoutez-le à la fin et cuisez 5 min à découvert, sans rien d’acide. Une petite pincée de bicarbonate le fait filer davantage.
  en: Chop it very finely, add it last and cook it uncovered for 5 min, with nothing acidic. A small pinch of bicarbonate makes it draw more.

ogbono_draw:
  questions:
    - My ogbono is not drawing
    - Lumps in ogbono
    - Ogbono soup no dey draw
  fr: Prenez une poudre fraîche et délayez-la dans l’huile tiède, sans la frire. Ajoutez le liquide chaud peu à peu et cuisez à découvert.
  en: Use freshly ground seeds and dissolve them in warm oil without frying. Add the hot liquid gradually and cook uncovered.

jute_leaves_cook:
  questions:
    - How do I make ewedu draw?
    - Mixer les feuilles de corète
  fr: Cuisez les feuilles 5 min dans très peu d’eau, à découvert, puis mixez par brèves impulsions. Une pincée de bicarbonate les aide à filer.
  en: Cook the leaves uncovered in very little water for 5 min, then pulse briefly. A pinch of bicarbonate helps them draw.

egusi_lumps:
  questions:
    - How do I get lumps in egusi?
    - Faut-il frire l’égousi ?
    - Egusi tastes raw
    - Get egusi to form lumps
  fr: Mélangez la poudre avec juste assez d’eau pour faire une pâte. Déposez-la par cuillerées dans la sauce ou l’huile, laissez prendre 10 min sans remuer, puis cuisez encore 15 min.
  en: Mix the powder with just enough water to make a paste. Drop spoonfuls into the sauce or oil, let them set for 10 min without stirring, then cook for 15 min more.

bitterleaf_wash:
  questions:
    - Enlever l’amertume du ndolé
    - How do I wash bitter leaf?
    - Feuilles de ndolé trop amères
    - Laver le ndolé
    - How do I cook bitter leaf?
  fr: Frottez et pressez les feuilles dans plusieurs eaux, jusqu’à ce qu’elles ne moussent plus. Faites-les bouillir 10 min avec une pincée de bicarbonate, rincez et essorez.
  en: Rub and squeeze the leaves in several changes of water, washing until they stop foaming. Boil them for 10 min with a pinch of bicarbonate, rinse and wring out.

greens_colour:
  questions:
    - Garder les légumes bien verts
    - How do I keep vegetables green?
    - Feuilles bien vertes
    - Mes légumes noircissent à la cuisson
  fr: Ajoutez les feuilles tendres à la fin et cuisez-les 3 à 5 min à découvert. Cela ne vaut pas pour les feuilles de manioc ou de taro, qui exigent une longue cuisson.
  en: Add tender leaves last and cook them uncovered for 3 to 5 min. This does not apply to cassava leaves or taro leaves, which need long cooking.

blanch:
  questions:
    - Comment blanchir des légumes ?
    - What does blanch mean?
    - Que veut dire blanchir ?
    - How to blanch
    - Combien de temps blanchir les légumes ?
  fr: Plongez les légumes 1 à 3 min dans l’eau bouillante, puis aussitôt dans l’eau très froide. Ils gardent leur couleur et se congèlent mieux.
  en: Drop the vegetables into boiling water for 1 to 3 min, then straight into very cold water. They keep their colour and freeze better.

onion_tears:
  questions:
    - Onions make me cry
    - L’oignon pique les yeux
    - Éplucher les oignons sans pleurer
    - Onions burn my eyes
    - Couper sans pleurer
  fr: Mettez-les 30 min au frigo, prenez un couteau bien aiguisé et coupez la racine en dernier, dans un endroit aéré.
  en: Chill them in the fridge for 30 min, use a sharp knife and cut the root end last, somewhere airy.

onion_caramelise:
  questions:
    - Caraméliser les oignons
    - How do I caramelise onions?
    - Caramelize onions
    - Faire fondre les oignons
    - Des oignons bien fondants
  fr: Cuisez-les avec un peu d’huile et de sel, 30 à 40 min à feu doux, en remuant de temps en temps. S’ils accrochent, ajoutez une cuillerée d’eau.
  en: Cook them with a little oil and salt on low heat for 30 to 40 min, stirring now and then. If they catch, add a spoonful of water.

onion_cut:
  questions:
    - Comment émincer un oignon ?
    - Chop an onion quickly
  fr: "Coupez-le en deux par la racine, posez-le à plat et tranchez, les doigts repliés. Gardez la racine jusqu’au bout : elle tient les couches."
  en: "Halve it through the root, lay it flat and slice with your fingertips curled in. Leave the root on until last: it holds the layers together."

garlic_peel:
  questions:
    - Comment éplucher l’ail ?
    - How do I peel garlic?
  fr: "Écrasez la gousse d’ail sous le plat du couteau : la peau se détache. Pour le gingembre, grattez avec le bord d’une cuillère."
  en: Crush the garlic under the flat of a knife and the skin comes away. For ginger, scrape with the edge of a spoon.

tomato_peel:
  questions:
    - Comment peler les tomates ?
    - Remove tomato skin
    - Enlever la peau des tomates
  fr: Incisez-les en croix, plongez-les 30 secondes dans l’eau bouillante, puis dans l’eau froide. La peau vient toute seule.
  en: Score a cross in them, dip them in boiling water for 30 seconds, then in cold water. The skin slips off.

tomato_base:
  questions:
    - Comment savoir si la tomate est cuite ?
    - How long to fry tomatoes for stew?
    - My stew tastes of raw tomato
    - Goût de concentré cru
  fr: "Faites-la revenir à feu moyen jusqu’à ce qu’elle fonce et que l’huile remonte : 20 à 30 min pour des tomates mixées, 5 min pour du concentré."
  en: "Fry it on medium heat until it darkens and the oil rises to the top: 20 to 30 min for blended tomatoes, 5 min for paste."

aubergine_prepare:
  questions:
    - Aubergine soaks up oil
    - Faire dégorger les aubergines
    - Enlever l’amertume des aubergines
  fr: Salez les morceaux, laissez-les dégorger 30 min, rincez et séchez. Huilez-les au pinceau plutôt que de les baigner.
  en: Salt the pieces, leave them for 30 min, rinse and dry. Brush them with oil instead of bathing them in it.

chilli_aroma:
  questions:
    - Le parfum du piment sans le piquant
    - Chilli flavour without the heat
    - Remove chilli seeds
    - Les graines piquent ou la chair ?
    - Does taking the seeds out make it milder?
  fr: Posez le piment entier sur la sauce, sans le percer, et retirez-le avant qu’il n’éclate. La force est surtout dans les membranes blanches et autour des graines.
  en: Float the chilli whole on the sauce without piercing it, and lift it out before it bursts. Most of the heat is in the white ribs and around the seeds.

coconut_open:
  questions:
    - Comment ouvrir une noix de coco ?
    - How do I crack a coconut?
    - How to open a coconut
  fr: Percez l’œil le plus tendre et videz l’eau. Posez la noix de coco sur un torchon et frappez tout autour de son milieu avec un marteau, jusqu’à ce qu’elle se fende.
  en: Pierce the softest eye and drain the water. Set the coconut on a cloth and tap around its middle with a hammer until it splits.

coconut_milk_make:
  questions:
    - Comment faire du lait de coco ?
    - Extract coconut milk
    - Milk from a coconut
  fr: Mixez la chair râpée avec 2 fois son volume d’eau chaude, puis pressez dans un linge propre. Gardez-le au frigo, 2 jours au plus.
  en: Blend the grated flesh with 2 times its volume of hot water, then squeeze through a clean cloth. Keep it in the fridge for 2 days at most.

peanut_roast:
  questions:
    - Comment griller les arachides ?
    - How do I roast groundnuts?
    - Comment faire la pâte d’arachide ?
    - Roast groundnuts evenly without burning
  fr: Écartez les graines moisies ou ratatinées, puis grillez les autres 15 à 20 min à feu moyen en remuant. Pour une pâte, pelez-les et mixez-les tièdes jusqu’à ce que l’huile sorte.
  en: Discard mouldy or shrivelled kernels, then roast the rest on medium heat for 15 to 20 min, stirring. For a paste, skin them and blend while warm until the oil comes out.

palm_nut_extract:
  questions:
    - Comment piler les noix de palme ?
    - Extract juice from palm nuts
    - Temps de cuisson des noix de palme
    - Extraire le jus des noix de palme
  fr: Faites-les bouillir 40 min, pilez-les chaudes sans casser les noyaux, puis malaxez dans l’eau tiède et filtrez deux fois.
  en: Boil them for 40 min, pound them hot without cracking the kernels, then knead in warm water and strain twice.

okra_timing:
  questions:
    - Quand mettre le gombo ?
    - How long to cook okra?
    - When do I add the vegetables?
    - When do I add leafy greens?
    - When to add leafy greens
  fr: Les racines et le chou entrent 20 à 30 min avant la fin. Le gombo haché et les feuilles tendres n’ont besoin que des 5 à 10 dernières minutes.
  en: Roots and cabbage go in 20 to 30 min before the end. Chopped okra and tender leaves need only the last 5 to 10 minutes.

vegetable_times:
  questions:
    - Temps de cuisson des légumes
    - How long to cook carrots?
    - Temps de cuisson du chou
    - How long to cook pumpkin?
    - Temps de cuisson des haricots verts
  fr: "À l’eau bouillante, en morceaux : 8 min pour les haricots verts ou la courgette, 15 min pour la carotte ou la courge, 20 min pour le chou ou le navet."
  en: "Boiled in pieces: 8 min for green beans or courgette, 15 min for carrot or pumpkin, 20 min for cabbage or turnip."

potato_skin:
  questions:
    - Faut-il éplucher les patates douces ?
    - Do I peel potatoes?
  fr: "Pas forcément : bien brossée, la peau se mange. Retirez seulement les germes et les parties vertes ou abîmées."
  en: "Not necessarily: well scrubbed, the skin is edible. Just cut away sprouts and any green or damaged parts."

pepper_roast:
  questions:
    - Griller les poivrons
    - How do I peel bell peppers?
    - Griller les aubergines
    - Peler les poivrons sans se brûler les doigts
  fr: Faites noircir la peau sur la flamme ou sous le gril, enfermez-les 10 min dans un bol couvert, puis pelez-les sans les rincer.
  en: Blacken the skin over a flame or under the grill, leave them in a covered bowl for 10 min, then peel without rinsing.

pineapple_cut:
  questions:
    - Comment couper un ananas ?
    - How do I peel a pineapple?
  fr: Coupez les deux bouts, posez-le debout et retirez l’écorce en bandes. Ôtez les yeux, fendez-le en quatre et enlevez le cœur dur.
  en: Cut off both ends, stand it up and slice the skin off in strips. Remove the eyes, quarter it and cut out the hard core.

mango_cut:
  questions:
    - Comment couper une mangue ?
    - How do I peel a mango?
  fr: Tranchez de chaque côté du noyau plat, quadrillez la chair sans percer la peau, puis retournez-la et détachez les dés.
  en: Slice down each side of the flat stone, score the flesh in a grid without piercing the skin, then turn it out and cut the pieces off.

beans_salt:
  questions:
    - Quand saler les haricots ?
    - When do I add salt to beans?
    - Saler l’eau des haricots
    - Quand saler les haricots
    - Does salt at the start make beans hard?
  fr: "Le sel ne les durcit pas : vous pouvez saler dès le début. Ce sont les ingrédients acides qu’il faut garder pour la fin."
  en: Salt does not toughen them, so you can add it from the start. It is acidic ingredients that must wait until the end.

plantain_overripe:
  questions:
    - Plantains trop mûrs, comment les utiliser ?
    - My plantains are too ripe
  fr: Tant qu’ils ne sont ni moisis ni fermentés, écrasez-les avec un peu de farine pour faire des beignets, ou cuisez-les entiers au four.
  en: As long as they are neither mouldy nor fermented, mash them with a little flour for fritters, or bake them whole.

lemon_preserve:
  questions:
    - Comment faire des citrons confits ?
    - How do I preserve lemons in salt?
  fr: Fendez des citrons lavés, bourrez-les de gros sel, tassez-les dans un bocal ébouillanté et couvrez de jus de citron. Attendez 1 mois, toujours immergés.
  en: Slit washed lemons, pack them with coarse salt, press them into a scalded jar and cover with lemon juice. Wait 1 month, keeping them submerged.
